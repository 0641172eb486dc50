/** Athletes by id. Whoever is neither waiting nor tested was skipped. */
export interface Queue {
  /** The first is up now. */
  waiting: string[];
  /** Who finished last. */
  last: string | null;
  /** The test that each took from this queue, which a redo replaces. */
  taken: Partial<Record<string, string>>;
}

/** A night that goes on leaves out those who are done. If all are, it is a second round. */
export function startQueue(present: readonly string[], isDone: (id: string) => boolean): Queue {
  const left = present.filter((id) => !isDone(id));
  return { waiting: left.length ? left : [...present], last: null, taken: {} };
}

const without = (queue: Queue, id: string): string[] => queue.waiting.filter((other) => other !== id);

export const skip = (queue: Queue, id: string): Queue => ({ ...queue, waiting: without(queue, id) });

/** Out of turn, after a skip, or again. */
export const callUp = (queue: Queue, id: string): Queue => ({
  ...queue,
  waiting: [id, ...without(queue, id)],
});

export const finish = (queue: Queue, id: string, testId: string): Queue => ({
  waiting: without(queue, id),
  last: id,
  taken: { ...queue.taken, [id]: testId },
});
