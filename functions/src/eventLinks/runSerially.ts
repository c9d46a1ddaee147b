const lastTasksByKey = new Map<string, Promise<unknown>>();

/** Starts `task` once every earlier task with the same `key` in this process has settled. */
export async function runSerially<Result>(
  key: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = (lastTasksByKey.get(key) ?? Promise.resolve()).then(task, task);
  lastTasksByKey.set(key, result);
  try {
    return await result;
  } finally {
    if (lastTasksByKey.get(key) === result) lastTasksByKey.delete(key);
  }
}
