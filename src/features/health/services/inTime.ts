const ANSWER_MS = 20_000;

/** Rejects if the store does not answer, which would otherwise leave a screen waiting for good. */
export function inTime<T>(answer: Promise<T>, limitMs = ANSWER_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The health store did not answer.')), limitMs);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
