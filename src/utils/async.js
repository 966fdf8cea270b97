/** Rejects when promise has not settled after timeoutMs. */
export async function runWithTimeout(promise, timeoutMs, operationName) {
  let timerId;
  const timeout = new Promise((_, reject) => {
    timerId = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timerId);
  }
}

/** Returns a pending promise together with its resolve function. */
export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

// React Native's AbortSignal has no throwIfAborted method.
export function throwIfAborted(signal) {
  if (signal?.aborted) {
    const error = new Error('The operation was aborted');
    error.name = 'AbortError';
    throw error;
  }
}

export function waitForAbort(signal) {
  return new Promise((resolve) => signal.addEventListener('abort', resolve));
}

/** Resolves after durationMs. Rejects as soon as signal is aborted. */
export async function waitForDuration(durationMs, signal) {
  throwIfAborted(signal);
  const { promise, resolve } = createDeferred();
  const timerId = setTimeout(resolve, durationMs);
  signal.addEventListener('abort', resolve);
  await promise;
  clearTimeout(timerId);
  signal.removeEventListener('abort', resolve);
  throwIfAborted(signal);
}
