/** Like `Promise.all`, but lets every task finish before it rejects with the first error. */
export async function waitForAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
