import { useEffect, useRef, useState } from 'react';

/**
 * Runs one long operation for a ProgressDialog. runTask(operation) calls
 * operation({ signal, onProgress }) and returns its result, or null if it rejects after
 * cancelTask() or unmounting. progress is null while no task runs.
 */
export function useProgressTask() {
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(operation) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setProgress(0);
    try {
      return await operation({ signal, onProgress: setProgress });
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      setProgress(null);
    }
  }

  return { progress, runTask, cancelTask: () => controllerRef.current.abort() };
}
