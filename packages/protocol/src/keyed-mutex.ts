/** Runs the jobs of each key one at a time, in the order given. A failed job does not stop the next. */
export function createKeyedMutex<Key>() {
  const lastJobs = new Map<Key, Promise<unknown>>();
  return function withLock<Result>(key: Key, job: () => Promise<Result> | Result): Promise<Result> {
    const result = (lastJobs.get(key) ?? Promise.resolve()).then(job);
    const forget = () => {
      if (lastJobs.get(key) === settled) lastJobs.delete(key);
    };
    const settled = result.then(forget, forget);
    lastJobs.set(key, settled);
    return result;
  };
}
