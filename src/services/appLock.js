import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export function createAppLock() {
  return {
    /** Returns whether the phone has biometrics or a passcode set up. */
    isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

    async authenticateUser() {
      const { success } = await authenticateAsync({
        promptMessage: 'Unlock Quarter Turn',
        disableDeviceFallback: false,
      });
      return success;
    },
  };
}
