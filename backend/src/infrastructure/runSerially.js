const lastTasksByKey = new Map();

/** Starts `task` once this process's earlier tasks with the same `key` have settled. */
export async function runSerially(key, task) {
  const result = Promise.resolve(lastTasksByKey.get(key)).then(task, task);
  lastTasksByKey.set(key, result);
  try {
    return await result;
  } finally {
    if (lastTasksByKey.get(key) === result) lastTasksByKey.delete(key);
  }
}
