import { useEffect, useRef, useState } from 'react';
import { waitForDuration } from '../utils/async';

// One frame, in which React can draw before the next synchronous Skia call.
const RENDER_DELAY_MS = 16;

/**
 * Runs one long operation for a ProgressDialog. runTask(operation) calls operation(task) and returns
 * its result, or null if it rejects after cancelTask() or unmounting. task is { signal,
 * reportProgress, onProgress }. Awaiting reportProgress(fraction) yields to rendering and rejects
 * after a cancellation; onProgress(fraction) is for the events of native work. progress is null
 * while no task runs.
 */
export function useProgressTask() {
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(operation) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    function reportProgress(fraction) {
      setProgress(fraction);
      return waitForDuration(RENDER_DELAY_MS, signal);
    }

    try {
      await reportProgress(0);
      return await operation({ signal, reportProgress, onProgress: setProgress });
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
