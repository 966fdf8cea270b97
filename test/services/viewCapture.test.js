import { captureRef } from 'react-native-view-shot';
import { createViewCapture } from '../../src/services/viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/9j/4AA=') }));

test('captures a JPEG without a temporary file', async () => {
  await createViewCapture().captureJpeg('view');

  expect(captureRef).toHaveBeenCalledWith('view', {
    format: 'jpg',
    quality: 0.95,
    result: 'base64',
  });
});

test('decodes the base64 result to bytes', async () => {
  const bytes = await createViewCapture().captureJpeg('view');

  expect([...bytes]).toEqual([0xff, 0xd8, 0xff, 0xe0, 0x00]);
});
