import { createContext, useContext } from 'react';

export const ServicesContext = createContext({});

/** Returns the providers that the entry point passed to `App`: `{ push?, subscriptions? }`. */
export function useServices() {
  return useContext(ServicesContext);
}
