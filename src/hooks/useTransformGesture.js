import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../domain/numbers';

const MIN_SCALE = 0.25;
const MAX_SCALE = 4;

/**
 * Edits an alignment transform by pinch, drag and rotation. liveTransform follows the fingers on
 * the UI thread, and onChange(transform) is called at the end of each gesture.
 */
export function useTransformGesture({ transform, frameHeight, onChange }) {
  const { scale, rotate, dx, dy } = transform;
  const liveTransform = useSharedValue({ scale, rotate, dx, dy });

  useEffect(() => {
    liveTransform.set({ scale, rotate, dx, dy });
  }, [liveTransform, scale, rotate, dx, dy]);

  function reportTransform() {
    'worklet';
    scheduleOnRN(onChange, liveTransform.get());
  }

  function createTransformGesture() {
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange }) => {
        const current = liveTransform.get();
        liveTransform.set({
          ...current,
          scale: clampNumber(current.scale * scaleChange, MIN_SCALE, MAX_SCALE),
        });
      })
      .onEnd(reportTransform);
    const rotation = Gesture.Rotation()
      .onChange(({ rotationChange }) => {
        const current = liveTransform.get();
        liveTransform.set({ ...current, rotate: current.rotate + rotationChange });
      })
      .onEnd(reportTransform);
    const drag = Gesture.Pan()
      .averageTouches(true)
      .minDistance(2)
      .onChange(({ changeX, changeY }) => {
        const current = liveTransform.get();
        liveTransform.set({
          ...current,
          dx: current.dx + changeX / frameHeight,
          dy: current.dy + changeY / frameHeight,
        });
      })
      .onEnd(reportTransform);
    return Gesture.Simultaneous(pinch, rotation, drag);
  }

  return { liveTransform, createTransformGesture };
}
