/** Stores nothing: on a shared computer, the tokens live only in the API client's memory. */
export const tokenStorage = {
  load: async () => null,
  save: async () => {},
  clear: async () => {},
};
