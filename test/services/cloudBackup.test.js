import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import appConfig from '../../app.json';
import { createCloudBackup } from '../../src/services/cloudBackup';
import { mockLocalModule } from './mockLocalModule';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

if (Platform.OS === 'ios') {
  test('excludes the directory from iCloud backup', async () => {
    const fileAccess = mockLocalModule('FileAccess');

    await createCloudBackup().excludeDirectory('file:///documents/library');

    expect(fileAccess.excludeFromBackup).toHaveBeenCalledWith('file:///documents/library');
  });
} else {
  test('does not load the iOS-only module', async () => {
    await createCloudBackup().excludeDirectory('file:///documents/library');

    expect(requireNativeModule).not.toHaveBeenCalled();
  });

  test('the app configuration disables Google cloud backup', () => {
    expect(appConfig.expo.android.allowBackup).toBe(false);
  });
}
