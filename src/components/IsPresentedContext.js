import { createContext } from 'react';

/** False inside an Overlay until its Modal is shown. Before that, a field cannot take the focus. */
export const IsPresentedContext = createContext(true);
