import { createContext } from 'react';

/** True inside a Text. */
export const IsNestedTextContext = createContext(false);
