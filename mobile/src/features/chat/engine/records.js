const RECORD_VERSION = 1;

/**
 * One user's chat data in key-value storage, under `chat:USER_ID:COLLECTION:ID`.
 *
 * Each record has its own key, so a write stays small and no value nears Android's 2 MB row limit.
 *
 * @param {{storage: import('@react-native-async-storage/async-storage').AsyncStorageStatic, userId: string}} dependencies
 */
export function createRecords({ storage, userId }) {
  const userPrefix = `chat:${userId}:`;
  let lastTask = Promise.resolve();
  let isCleared = false;

  async function listKeys(prefix) {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /**
   * Runs `task` after every earlier task, so that a killed app keeps a prefix of its writes. A
   * caller that ignores the result accepts that the write may fail.
   */
  function schedule(task) {
    const result = lastTask.then(() => (isCleared ? undefined : task()));
    lastTask = result.catch((error) => console.warn('Chat storage task failed:', error));
    return result;
  }

  function getCollection(name) {
    const prefix = `${userPrefix}${name}:`;
    return {
      /** @returns {Promise<Record<string, any>>} The records by id. */
      async readAll() {
        const entries = await storage.multiGet(await listKeys(prefix));
        return Object.fromEntries(
          entries.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json).data]),
        );
      },
      write: (id, data) =>
        storage.setItem(prefix + id, JSON.stringify({ version: RECORD_VERSION, data })),
      remove: (id) => storage.removeItem(prefix + id),
    };
  }

  /** Removes every record and ignores later tasks, such as those of a late HTTP response. */
  function clear() {
    return schedule(async () => {
      isCleared = true;
      await storage.multiRemove(await listKeys(userPrefix));
    });
  }

  return { schedule, getCollection, clear };
}
