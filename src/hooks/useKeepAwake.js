import { useEffect, useId } from 'react';
import { useServices } from '../context/ServicesContext';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake() {
  const { keepAwake, logger } = useServices();
  const tag = useId();

  useEffect(() => {
    keepAwake.acquireLock(tag).catch(logger.logError);
    return () => {
      keepAwake.releaseLock(tag).catch(logger.logError);
    };
  }, [keepAwake, logger, tag]);
}
