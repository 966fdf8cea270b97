import { useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';

/**
 * Returns [runAction, isBusy]. A call made while the action is running is ignored, so a double tap
 * acts once. A rejection is logged and shown as a toast with failureMessage.
 */
export function useAsyncAction(action, failureMessage) {
  const { logger } = useServices();
  const showToast = useToast();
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
      showToast({ message: failureMessage, tone: 'danger' });
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return [runAction, isBusy];
}
