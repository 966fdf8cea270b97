import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampNumber } from '../../domain/numbers';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useZoom } from '../../hooks/useZoom';

// A swipe counts as the distance that it would cover in this time at its release velocity.
const FLING_SECONDS = 0.25;
const PAGE_ANIMATION = { duration: 220 };

/** Shows photos[index] with zoom, and swipes to its neighbours. Only those three are mounted. */
export default function PhotoPager({ photos, index, renderPhoto, onIndexChange }) {
  const { width } = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const { scale, zoomStyle, createZoomGesture, resetZoom } = useZoom({
    width,
    height: size?.height ?? 0,
  });
  const position = useSharedValue(index);
  const pagesStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * width }],
  }));
  const firstIndex = Math.max(0, index - 1);
  const lastIndex = Math.min(photos.length - 1, index + 1);
  const photoId = photos[index].id;

  const showCurrentPage = useEffectEvent(() => {
    resetZoom();
    position.set(withTiming(index, PAGE_ANIMATION));
  });
  useEffect(() => showCurrentPage(), [index, photoId]);

  const swipe = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .onChange(({ changeX }) => {
      if (scale.get() === 1) {
        position.set(clampNumber(position.get() - changeX / width, firstIndex, lastIndex));
      }
    })
    .onEnd(({ velocityX }, isCompleted) => {
      // The second finger of a pinch cancels the swipe that the first finger began.
      if (!isCompleted || scale.get() !== 1) {
        position.set(withTiming(index, PAGE_ANIMATION));
        return;
      }
      const flingPages = (velocityX * FLING_SECONDS) / width;
      const targetIndex = clampNumber(
        Math.round(position.get() - flingPages),
        firstIndex,
        lastIndex,
      );
      position.set(withTiming(targetIndex, PAGE_ANIMATION));
      scheduleOnRN(onIndexChange, targetIndex);
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(createZoomGesture(), swipe)}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <Animated.View style={[styles.filling, zoomStyle]}>
          <Animated.View style={[styles.filling, pagesStyle]}>
            {photos.slice(firstIndex, lastIndex + 1).map((photo, offset) => (
              <View
                key={photo.id}
                aria-hidden={photo.id !== photoId}
                style={[styles.page, { width, left: (firstIndex + offset) * width }]}
              >
                {renderPhoto(photo)}
              </View>
            ))}
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  filling: { flex: 1 },
  // Touches go to the viewport, so that an image's own drag cannot cancel the swipe.
  page: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
