export type WorkerReply<Result> = { result: Result } | { error: string };

export interface WorkerCaller<Request> {
  ask<Result>(request: Request, transfer?: Transferable[]): Promise<Result>;
  stop(): void;
}

/** Starts a worker that uses `answerCalls`. */
export function startWorker<Request>(script: string): WorkerCaller<Request> {
  const worker = new Worker(script);
  const waiting: ((reply: WorkerReply<unknown>) => void)[] = [];
  let crash: { error: string } | undefined;
  worker.onmessage = ({ data }) => waiting.shift()?.(data);
  worker.onerror = (event) => {
    crash = { error: event.message ?? 'The worker did not start.' };
    for (const answer of waiting.splice(0)) answer(crash);
  };

  return {
    async ask<Result>(request: Request, transfer: Transferable[] = []) {
      worker.postMessage(request, transfer);
      const reply = crash ?? (await new Promise<WorkerReply<unknown>>((resolve) => waiting.push(resolve)));
      if ('error' in reply) throw new Error(reply.error);
      return reply.result as Result;
    },
    stop: () => worker.terminate(),
  };
}

/**
 * In a worker, answers each request once and in order. `take` is called as soon as a request arrives, and what it
 * returns is called when all earlier requests have been answered.
 */
export function answerCalls<Request, Result>(
  take: (request: Request) => () => Promise<Result>,
  transferOf: (result: Result) => Transferable[] = () => [],
): void {
  let turn = Promise.resolve();
  self.onmessage = ({ data }: MessageEvent<Request>) => {
    turn = turn
      .then(take(data))
      .then((result) => self.postMessage({ result }, { transfer: transferOf(result) }))
      .catch((error) => self.postMessage({ error: String(error) }));
  };
}
