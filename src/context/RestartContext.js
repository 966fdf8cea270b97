import { createContext, use } from 'react';

export const RestartContext = createContext(null);

/** Returns restartApp(), which closes the database, discards the store and repeats start-up. */
export function useRestartApp() {
  return use(RestartContext);
}
