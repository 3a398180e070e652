/** Stores nothing, so that a shared computer keeps no customer list after the tab is closed. */
export const cacheStorage = {
  getAllKeys: async () => [],
  getItem: async () => null,
  multiSet: async () => {},
  multiRemove: async () => {},
};
