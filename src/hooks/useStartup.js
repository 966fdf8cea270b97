import { Mutex } from 'async-mutex';
import { useCallback, useEffect, useState } from 'react';
import { startApp } from '../store/startApp';
import { createDeferred } from '../utils/async';

const STARTING = { app: null, error: null };

/** Returns { app, error, restartApp }. app is the result of startApp; both are null while starting. */
export function useStartup(services) {
  const [startup, setStartup] = useState(STARTING);
  const [restartCount, setRestartCount] = useState(0);
  // Held from start to stop, so a restart opens the database only after it has been closed.
  const [mutex] = useState(() => new Mutex());

  useEffect(() => {
    const cleanup = createDeferred();

    async function runApp() {
      const app = await startApp(services);
      setStartup({ app, error: null });
      await cleanup.promise;
      await app.stopApp().catch(services.logger.logError);
    }

    mutex.runExclusive(runApp).catch((error) => {
      services.logger.logError(error);
      setStartup({ app: null, error });
    });
    return () => cleanup.resolve();
  }, [mutex, services, restartCount]);

  const restartApp = useCallback(() => {
    setStartup(STARTING);
    setRestartCount((count) => count + 1);
  }, []);

  return { ...startup, restartApp };
}
