import { createContext } from 'react';

/** False inside a modal until it is on screen. Android opens no keyboard for an earlier focus. */
export const IsPresentedContext = createContext(true);
