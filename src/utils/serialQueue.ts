export type EnqueueTask = <Result>(
  task: () => Promise<Result>,
) => Promise<Result>;

/** Runs tasks one after another. A rejection reaches the task's caller and does not stop the queue. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
