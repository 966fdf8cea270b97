import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import nativeScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';
import { createAppLock } from '../../src/services/appLock';
import { createScreenPrivacy } from '../../src/services/screenPrivacy';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
// The library's JavaScript stays real, because it decides which calls reach native code.
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: jest.fn(),
  preventScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
  disableAppSwitcherProtection: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('appLock', () => {
  test.each([
    ['no passcode', 0, false],
    ['only a passcode', 1, true],
    ['biometrics', 3, true],
  ])('with %s (level %i), isAvailable is %s', async (_description, level, expected) => {
    getEnrolledLevelAsync.mockResolvedValue(level);

    expect(await createAppLock().isAvailable()).toBe(expected);
  });

  test('authenticateUser accepts the passcode of the phone', async () => {
    authenticateAsync.mockResolvedValue({ success: true });

    expect(await createAppLock().authenticateUser()).toBe(true);
    expect(authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: false }),
    );
  });

  test('authenticateUser returns false for a dismissed prompt', async () => {
    authenticateAsync.mockResolvedValue({ success: false, error: 'user_cancel' });

    expect(await createAppLock().authenticateUser()).toBe(false);
  });
});

describe('screenPrivacy', () => {
  const screenPrivacy = createScreenPrivacy();
  const [enableCover, disableCover] = Platform.select({
    ios: [
      nativeScreenCapture.enableAppSwitcherProtection,
      nativeScreenCapture.disableAppSwitcherProtection,
    ],
    android: [nativeScreenCapture.preventScreenCapture, nativeScreenCapture.allowScreenCapture],
  });

  test('only Android blocks screenshots', () => {
    expect(screenPrivacy.blocksScreenshots).toBe(Platform.select({ ios: false, android: true }));
  });

  test('enables the cover, with the strongest blur on iOS', async () => {
    await screenPrivacy.setCoverEnabled(true);

    expect(enableCover.mock.calls).toEqual([Platform.select({ ios: [1], android: [] })]);
  });

  test('enables it again on request, as a recreated Android activity needs', async () => {
    await screenPrivacy.setCoverEnabled(true);
    await screenPrivacy.setCoverEnabled(true);

    expect(enableCover).toHaveBeenCalledTimes(2);
  });

  test('disables the cover', async () => {
    await screenPrivacy.setCoverEnabled(false);

    expect(disableCover).toHaveBeenCalled();
    expect(enableCover).not.toHaveBeenCalled();
  });
});
