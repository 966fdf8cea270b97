/**
 * Calls operation(track) and then disposes of every Skia object that was passed to track, also
 * after an error. track returns its argument.
 */
export async function runInDisposalScope(operation) {
  const resources = [];

  function track(resource) {
    resources.push(resource);
    return resource;
  }

  try {
    return await operation(track);
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}
