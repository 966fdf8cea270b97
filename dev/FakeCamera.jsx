import { Image } from 'expo-image';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { getCurrentSlot } from '../src/domain/capturePrompts';
import { selectSession } from '../src/store/capture/captureSlice';
import { EMPTY_ROOM_SAMPLE, getSampleName } from './sampleData/sampleNames';

const MOVEMENT_SAMPLES = ['male/front-double-biceps-1', 'male/left-side-4', 'male/back-2'];
const MOVEMENT_INTERVAL_MS = 400;

/** Shows and returns the sample image of the current pose. */
export class FakeCamera {
  isPermissionGranted = true;
  currentScene = 'still';
  sceneListeners = new Set();
  shouldFailPhotos = false;
  shouldFailSamples = false;
  photoCount = 0;
  sampleCount = 0;
  subject = { sampleName: 'male/front-4', ghost: null };

  constructor({ files, samples }) {
    this.files = files;
    this.samples = samples;
  }

  Preview = ({ facing }) => <SamplePreview camera={this} facing={facing} />;

  async requestPermission() {
    return this.isPermissionGranted;
  }

  async takePhoto() {
    if (this.shouldFailPhotos) {
      throw new Error('takePictureAsync failed');
    }
    this.photoCount += 1;
    const sampleName = this.scene === 'empty' ? EMPTY_ROOM_SAMPLE : this.subject.sampleName;
    return this.writeCapture(`photo-${this.photoCount}`, await this.samples.readSample(sampleName));
  }

  async sampleFrame() {
    if (this.shouldFailSamples) {
      throw new Error('takePictureAsync failed');
    }
    this.sampleCount += 1;
    return this.writeCapture(`sample-${this.sampleCount}`, await this.readFrameBytes());
  }

  // The methods below are not part of the service.

  /** 'still', 'moving' or 'empty'. */
  get scene() {
    return this.currentScene;
  }

  set scene(scene) {
    this.currentScene = scene;
    this.sceneListeners.forEach((listener) => listener());
  }

  subscribeToScene = (listener) => {
    this.sceneListeners.add(listener);
    return () => this.sceneListeners.delete(listener);
  };

  setSubject(subject) {
    this.subject = subject;
  }

  /** The simulated athlete stands exactly where the ghost is. */
  readFrameBytes() {
    const { sampleName, ghost } = this.subject;
    if (this.scene === 'still' && ghost) {
      return this.files.getEntry(this.files.getDocumentUri(ghost.thumbnailUri ?? ghost.fileUri));
    }
    return this.samples.readThumbnail(getSceneSample(this.scene, sampleName, this.sampleCount));
  }

  writeCapture(name, bytes) {
    const uri = this.files.getCacheUri(`Camera/${name}.jpg`);
    this.files.addEntry(uri, bytes);
    return { uri, ...this.samples.size };
  }
}

function getSceneSample(scene, poseSampleName, frameIndex) {
  if (scene === 'moving') {
    return MOVEMENT_SAMPLES[frameIndex % MOVEMENT_SAMPLES.length];
  }
  return scene === 'empty' ? EMPTY_ROOM_SAMPLE : poseSampleName;
}

function useFrameIndex(isMoving) {
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    if (!isMoving) {
      return undefined;
    }
    const timerId = setInterval(() => setFrameIndex((index) => index + 1), MOVEMENT_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isMoving]);
  return frameIndex;
}

function SamplePreview({ camera, facing }) {
  const session = useSelector(selectSession);
  const { poseId, ghost } = getCurrentSlot(session);
  const sampleName = getSampleName({ poseId, division: session.division, stage: ghost ? 4 : 2 });
  const scene = useSyncExternalStore(camera.subscribeToScene, () => camera.scene);
  const frameIndex = useFrameIndex(scene === 'moving');

  useEffect(() => camera.setSubject({ sampleName, ghost }), [camera, sampleName, ghost]);

  return (
    <Image
      source={{ uri: camera.samples.getSampleUri(getSceneSample(scene, sampleName, frameIndex)) }}
      style={[StyleSheet.absoluteFill, facing === 'front' && styles.mirrored]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
