import { createContext, use } from 'react';

export const ToastContext = createContext(null);

/** Returns showToast({ message, tone, action }). tone is 'success' (default) or 'danger'. */
export function useToast() {
  return use(ToastContext);
}
