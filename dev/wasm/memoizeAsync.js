/** Caches the promise that loadValue returns for each key. A rejected promise is not kept. */
export function memoizeAsync(loadValue) {
  const promisesByKey = new Map();

  return (key) => {
    if (!promisesByKey.has(key)) {
      const promise = loadValue(key).catch((error) => {
        promisesByKey.delete(key);
        throw error;
      });
      promisesByKey.set(key, promise);
    }
    return promisesByKey.get(key);
  };
}
