/** The part of AsyncStorage that the app uses. A write beyond `capacity` characters fails whole. */
export function createMemoryStorage() {
  const values = new Map();
  const countCharacters = (map) => [...map.values()].reduce((sum, value) => sum + value.length, 0);

  const storage = {
    values,
    capacity: Infinity,
    countCharacters: () => countCharacters(values),
    listKeys: (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)),
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => storage.multiSet([[key, value]]),
    async multiSet(entries) {
      const isLimited = storage.capacity < Infinity;
      if (isLimited && countCharacters(new Map([...values, ...entries])) > storage.capacity) {
        throw new Error('database or disk is full');
      }
      for (const [key, value] of entries) values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
