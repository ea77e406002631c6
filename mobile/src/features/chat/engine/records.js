import { getUserStorageKey } from '../../../lib/storageKeys';

const RECORD_VERSION = 1;

/**
 * One user's chat data in key-value storage.
 *
 * Each record has its own key, so a write stays small and no value nears Android's 2 MB row limit.
 *
 * @param {{storage: import('@react-native-async-storage/async-storage').AsyncStorageStatic, userId: string}} dependencies
 */
export function createRecords({ storage, userId }) {
  let lastTask = Promise.resolve();

  /**
   * Runs `task` after every earlier task, so that a killed app keeps a prefix of its writes. A
   * caller that ignores the result accepts that the write may fail.
   */
  function schedule(task) {
    const result = lastTask.then(task);
    lastTask = result.catch((error) => console.warn('Chat storage task failed:', error));
    return result;
  }

  function getCollection(name) {
    const prefix = getUserStorageKey(userId, `chat/${name}/`);
    return {
      /** @returns {Promise<Record<string, any>>} The records by id. */
      async readAll() {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
        const entries = await storage.multiGet(keys);
        return Object.fromEntries(
          entries.map(([key, json]) => [key.slice(prefix.length), JSON.parse(json).data]),
        );
      },
      write: (id, data) =>
        storage.setItem(prefix + id, JSON.stringify({ version: RECORD_VERSION, data })),
      remove: (id) => storage.removeItem(prefix + id),
    };
  }

  return { schedule, getCollection };
}
