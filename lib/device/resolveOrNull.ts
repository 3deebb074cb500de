/** Resolves to the value of `promise`, or to null when it rejects or exceeds `timeoutMs`. */
export const resolveOrNull = <T>(promise: Promise<T>, timeoutMs: number): Promise<T | null> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
