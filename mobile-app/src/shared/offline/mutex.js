/** Returns `runExclusive(task)`, which starts each async task after the previous one settles. */
export function createMutex() {
  let lastResult = Promise.resolve();
  return (task) => {
    const runTask = () => task();
    lastResult = lastResult.then(runTask, runTask);
    return lastResult;
  };
}
