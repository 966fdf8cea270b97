import { Mutex } from 'async-mutex';
import { Camera, CameraView } from 'expo-camera';
import { useLayoutEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { createDeferred, runWithTimeout } from '../utils/async';
import { ensurePermission } from './permissions';

const SAMPLE_PICTURE_SIZE = '640x480';
const READY_TIMEOUT_MS = 5000;
const PHOTO_TIMEOUT_MS = 8000;
// Shorter than the shortest countdown, so that a stalled sample never delays the photo.
const SAMPLE_TIMEOUT_MS = 2500;

// Neither sets exif or skipProcessing, which skip pixel rotation on Android.
const PHOTO_OPTIONS = { quality: 0.9 };
const SAMPLE_OPTIONS = { quality: 0.6, shutterSound: false };

export function createCamera() {
  // iOS rejects takePictureAsync while an earlier call is pending.
  const captureMutex = new Mutex();
  let cameraView = null;
  let readiness = createDeferred();
  let isReady = false;

  function setCameraView(view) {
    cameraView = view;
  }

  function handleCameraReady() {
    isReady = true;
    readiness.resolve();
  }

  // A pending promise is kept, because a capture can be waiting for it.
  function resetReadiness() {
    if (isReady) {
      isReady = false;
      readiness = createDeferred();
    }
  }

  function takePicture(options, timeoutMs) {
    return captureMutex.runExclusive(async () => {
      // On Android, a capture that starts before the camera is bound never settles.
      await runWithTimeout(readiness.promise, READY_TIMEOUT_MS, 'onCameraReady');
      const { uri, width, height } = await runWithTimeout(
        cameraView.takePictureAsync(options),
        timeoutMs,
        'takePictureAsync',
      );
      return { uri, width, height };
    });
  }

  /** Fills its parent, which must be 3:4. isSampling must be true while sampleFrame is used. */
  function CameraPreview({ facing, isSampling, onError }) {
    useLayoutEffect(() => resetReadiness, []);
    // Android rebinds on either change and emits onCameraReady again; iOS emits it only once.
    useLayoutEffect(
      () => (Platform.OS === 'android' ? resetReadiness : undefined),
      [facing, isSampling],
    );

    return (
      <CameraView
        ref={setCameraView}
        facing={facing}
        ratio="4:3"
        mirror={false}
        animateShutter={false}
        pictureSize={isSampling ? SAMPLE_PICTURE_SIZE : undefined}
        onCameraReady={handleCameraReady}
        onMountError={({ message }) => onError(new Error(`Camera mount failed: ${message}`))}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return {
    Preview: CameraPreview,
    requestPermission: () =>
      ensurePermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
    takePhoto: () => takePicture(PHOTO_OPTIONS, PHOTO_TIMEOUT_MS),
    sampleFrame: () => takePicture(SAMPLE_OPTIONS, SAMPLE_TIMEOUT_MS),
  };
}
