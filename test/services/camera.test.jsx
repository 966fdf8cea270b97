import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Platform } from 'react-native';
import appConfig from '../../app.json';
import packageConfig from '../../package.json';
import { createCamera } from '../../src/services/camera';
import { createDeferred } from '../../src/utils/async';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  class MockCameraView extends Component {
    takePictureAsync = mockTakePicture;

    render() {
      return null;
    }
  }
  return { CameraView: MockCameraView };
});

const PICTURE = { uri: 'file:///cache/photo.jpg', width: 3024, height: 4032 };

let camera;

function getViewProps() {
  return screen.UNSAFE_getByType(CameraView).props;
}

function updatePreview(props) {
  screen.rerender(<camera.Preview facing="front" isSampling {...props} />);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockTakePicture.mockReset().mockResolvedValue(PICTURE);
  camera = createCamera();
  render(<camera.Preview facing="front" isSampling />);
});

test('requests unmirrored 4:3 photos', () => {
  expect(getViewProps()).toMatchObject({ ratio: '4:3', mirror: false });
});

test('waits for the camera to be ready before a capture', async () => {
  const photo = camera.takePhoto();
  await jest.advanceTimersByTimeAsync(1000);
  expect(mockTakePicture).not.toHaveBeenCalled();

  getViewProps().onCameraReady();

  expect(await photo).toEqual(PICTURE);
});

test('a capture that is waiting survives a change of camera', async () => {
  camera.takePhoto();
  await jest.advanceTimersByTimeAsync(0);
  updatePreview({ facing: 'back' });

  getViewProps().onCameraReady();
  await jest.advanceTimersByTimeAsync(0);

  expect(mockTakePicture).toHaveBeenCalledTimes(1);
});

test('rejects when the camera never becomes ready', async () => {
  const assertion = expect(camera.takePhoto()).rejects.toThrow('onCameraReady timed out');

  await jest.advanceTimersByTimeAsync(5000);

  await assertion;
});

test('reports a mount error', () => {
  const onError = jest.fn();
  updatePreview({ onError });

  getViewProps().onMountError({ message: 'in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera mount failed: in use'));
});

test('is built from source without ML Kit', () => {
  expect(appConfig.expo.plugins).toContainEqual([
    'expo-camera',
    expect.objectContaining({ barcodeScannerEnabled: false }),
  ]);
  expect(packageConfig.expo.autolinking.android.buildFromSource).toContain('expo-camera');
});

describe('a ready camera', () => {
  beforeEach(() => getViewProps().onCameraReady());

  test('samples small frames without a shutter sound or animation', async () => {
    await camera.sampleFrame();

    expect(getViewProps()).toMatchObject({ pictureSize: '640x480', animateShutter: false });
    expect(mockTakePicture).toHaveBeenCalledWith({ quality: 0.6, shutterSound: false });
  });

  test('restores the full size when sampling stops', () => {
    updatePreview({ isSampling: false });

    expect(getViewProps().pictureSize).toBeUndefined();
  });

  test('takes a photo without the options that skip pixel rotation', async () => {
    await camera.takePhoto();

    expect(mockTakePicture).toHaveBeenCalledWith({ quality: 0.9 });
  });

  test('waits for another onCameraReady after a size change only on Android', async () => {
    updatePreview({ isSampling: false });

    camera.takePhoto();
    await jest.advanceTimersByTimeAsync(0);

    expect(mockTakePicture).toHaveBeenCalledTimes(Platform.OS === 'android' ? 0 : 1);
  });

  test('waits for onCameraReady after a remount', async () => {
    screen.unmount();
    render(<camera.Preview facing="front" isSampling />);

    camera.takePhoto();
    await jest.advanceTimersByTimeAsync(0);

    expect(mockTakePicture).not.toHaveBeenCalled();
  });

  test('never overlaps two captures', async () => {
    const sample = createDeferred();
    mockTakePicture.mockReturnValueOnce(sample.promise);
    const captures = Promise.all([camera.sampleFrame(), camera.takePhoto()]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(mockTakePicture).toHaveBeenCalledTimes(1);

    sample.resolve(PICTURE);
    await captures;

    expect(mockTakePicture).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['sampleFrame', 2500],
    ['takePhoto', 8000],
  ])('%s times out after %i ms', async (methodName, timeoutMs) => {
    mockTakePicture.mockReturnValueOnce(createDeferred().promise);
    const assertion = expect(camera[methodName]()).rejects.toThrow('takePictureAsync timed out');

    await jest.advanceTimersByTimeAsync(timeoutMs);

    await assertion;
  });
});
