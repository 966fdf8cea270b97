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
  const hasUnreportedChange = useSharedValue(false);

  useEffect(() => {
    // A transform that arrives during a gesture is older than the one under the fingers.
    if (!hasUnreportedChange.get()) {
      liveTransform.set({ scale, rotate, dx, dy });
    }
  }, [hasUnreportedChange, liveTransform, scale, rotate, dx, dy]);

  function updateTransform(changes) {
    'worklet';
    hasUnreportedChange.set(true);
    liveTransform.set({ ...liveTransform.get(), ...changes });
  }

  function reportTransform() {
    'worklet';
    // The three gestures end together when the fingers lift.
    if (hasUnreportedChange.get()) {
      hasUnreportedChange.set(false);
      scheduleOnRN(onChange, liveTransform.get());
    }
  }

  function createTransformGesture() {
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange }) => {
        const nextScale = liveTransform.get().scale * scaleChange;
        updateTransform({ scale: clampNumber(nextScale, MIN_SCALE, MAX_SCALE) });
      })
      .onEnd(reportTransform);
    const rotation = Gesture.Rotation()
      .onChange(({ rotationChange }) => {
        updateTransform({ rotate: liveTransform.get().rotate + rotationChange });
      })
      .onEnd(reportTransform);
    const drag = Gesture.Pan()
      .averageTouches(true)
      // Less than the distance at which the enclosing scroll view takes the touch.
      .minDistance(2)
      .onChange(({ changeX, changeY }) => {
        const current = liveTransform.get();
        updateTransform({
          dx: current.dx + changeX / frameHeight,
          dy: current.dy + changeY / frameHeight,
        });
      })
      .onEnd(reportTransform);
    return Gesture.Simultaneous(pinch, rotation, drag);
  }

  return { liveTransform, createTransformGesture };
}
