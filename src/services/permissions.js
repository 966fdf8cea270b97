/**
 * Returns whether a permission is granted, and prompts only if it is not. On Android, a request
 * pauses the activity even when it is already granted, which would trigger the app lock.
 */
export async function ensurePermission(getPermission, requestPermission) {
  return (await getPermission()).granted || (await requestPermission()).granted;
}
