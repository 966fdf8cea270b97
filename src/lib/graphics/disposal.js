/**
 * Calls operation(trackResource) and then disposes of every Skia object that was passed to
 * trackResource, also after an error. trackResource returns its argument.
 */
export async function runInDisposalScope(operation) {
  const resources = [];

  function trackResource(resource) {
    resources.push(resource);
    return resource;
  }

  try {
    return await operation(trackResource);
  } finally {
    resources.reverse().forEach((resource) => resource.dispose());
  }
}
