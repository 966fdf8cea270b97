import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { createSharing } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const URIS = ['file:///cache/front.jpg', 'file:///cache/summary.txt'];
const VIDEO = { uri: 'file:///cache/prep.mp4', mimeType: 'video/mp4', title: 'Timelapse' };

describe('shareFile', () => {
  test('opens the share sheet with the file', async () => {
    await createSharing().shareFile(VIDEO);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/prep.mp4', {
      mimeType: 'video/mp4',
      dialogTitle: 'Timelapse',
    });
  });

  test('reports unknown because expo-sharing returns no result', async () => {
    expect(await createSharing().shareFile(VIDEO)).toBe('unknown');
  });
});

describe('shareFiles', () => {
  test('opens one share sheet with the files, subject and recipient', async () => {
    Share.open.mockResolvedValue({ success: true });

    await createSharing().shareFiles({ uris: URIS, subject: 'Week 4', email: 'coach@example.com' });

    expect(Share.open).toHaveBeenCalledWith({
      urls: URIS,
      subject: 'Week 4',
      email: 'coach@example.com',
      failOnCancel: false,
    });
  });

  test.each([
    [true, Platform.select({ ios: 'shared', android: 'unknown' })],
    [false, Platform.select({ ios: 'dismissed', android: 'unknown' })],
  ])('reports success: %s as %s', async (success, expectedResult) => {
    Share.open.mockResolvedValue({ success });

    expect(await createSharing().shareFiles({ uris: URIS })).toBe(expectedResult);
  });

  test('rejects when the share sheet fails', async () => {
    Share.open.mockRejectedValue(new Error('activityError'));

    await expect(createSharing().shareFiles({ uris: URIS })).rejects.toThrow('activityError');
  });
});
