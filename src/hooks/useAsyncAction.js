import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/** A call made while the action is running is ignored, so a double tap acts once. */
function useExclusiveAction(action, onError) {
  const { logger } = useServices();
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    try {
      await action(...parameters);
    } catch (error) {
      logger.logError(error);
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}

/** Returns [runAction, isBusy]. A rejection is logged and shown as a toast with failureMessage. */
export function useAsyncAction(action, failureMessage) {
  const showToast = useToast();
  return useExclusiveAction(action, () => showToast({ message: failureMessage, tone: 'danger' }));
}

/** Returns [runAction, { error, clearError }], for a failure that the caller explains in a dialog. */
export function useFallibleAction(action) {
  const [error, setError] = useState(null);
  const [runAction] = useExclusiveAction(action, setError);
  return [runAction, { error, clearError: () => setError(null) }];
}
