import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { clampNumber } from '../domain/numbers';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/**
 * Pinch, drag and double-tap zoom for views of { width, height }. Views that share zoomStyle zoom
 * together; each GestureDetector needs its own createZoomGesture().
 */
export function useZoom({ width, height }) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  function clampOffset(offset, length, targetScale) {
    'worklet';
    const limit = ((targetScale - 1) * length) / 2;
    return clampNumber(offset, -limit, limit);
  }

  /** Returns the offset that keeps the content under `focus` in position at targetScale. */
  function getFocusedOffset(offset, focus, length, targetScale) {
    'worklet';
    const distance = focus - length / 2;
    return clampOffset(
      distance - ((distance - offset) * targetScale) / scale.get(),
      length,
      targetScale,
    );
  }

  function createZoomGesture() {
    const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = clampNumber(scale.get() * scaleChange, 1, MAX_SCALE);
      offsetX.set(getFocusedOffset(offsetX.get(), focalX, width, targetScale));
      offsetY.set(getFocusedOffset(offsetY.get(), focalY, height, targetScale));
      scale.set(targetScale);
    });
    const drag = Gesture.Pan()
      .averageTouches(true)
      // Without zoom, a one-finger drag belongs to the enclosing scroll view or pager. With two
      // fingers, Android's scroll view would cancel the pinch before it activates.
      .manualActivation(true)
      .onTouchesMove(({ numberOfTouches }, stateManager) => {
        if (scale.get() > 1 || numberOfTouches > 1) {
          stateManager.activate();
        }
      })
      .onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      });
    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(20)
      .onStart(({ x, y }) => {
        const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
        offsetX.set(withTiming(getFocusedOffset(offsetX.get(), x, width, targetScale)));
        offsetY.set(withTiming(getFocusedOffset(offsetY.get(), y, height, targetScale)));
        scale.set(withTiming(targetScale));
      });
    return Gesture.Simultaneous(pinch, drag, doubleTap);
  }

  function resetZoom() {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
  }

  return { scale, zoomStyle, createZoomGesture, resetZoom };
}
