/** The part of AsyncStorage that the chat engine uses, backed by `values`. */
export function createMemoryStorage(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
