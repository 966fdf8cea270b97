import { createContext, use } from 'react';

export const SessionSharingContext = createContext(null);

/** Returns { exportSession, sendToCoach }. Each takes the id of a saved check-in. */
export function useSessionSharing() {
  return use(SessionSharingContext);
}
