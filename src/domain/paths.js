/** Returns the last segment of a path or URI. */
export function getFileName(path) {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Converts a file:// URI to the percent-decoded path that SQLite and the zip library require. */
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}
