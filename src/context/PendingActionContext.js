import { createContext } from 'react';

/** Holds a ref to the action that opened the paywall. Route parameters cannot carry a function. */
export const PendingActionContext = createContext(null);
