import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function createKeepAwake() {
  return {
    acquireLock: (tag) => activateKeepAwakeAsync(tag),
    releaseLock: (tag) => deactivateKeepAwake(tag),
  };
}
