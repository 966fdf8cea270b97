import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { exceedsBitmapLimit, getViewport } from '../../domain/comparison';
import { useTransformGesture } from '../../hooks/useTransformGesture';
import { useZoom } from '../../hooks/useZoom';
import StoredImage from '../ui/StoredImage';
import { getFrameStyle, getTransformStyle } from './frameStyles';

/**
 * Draws two { photo, transform } layers side by side or, when mode is 'blend', one over the other at
 * the opacity of the shared value `blend`. Gestures zoom both layers, or with isAdjusting move the second.
 * onPhotoLoad(photoId) is called when a layer's image has loaded.
 */
export default function ComparisonPanes({
  layers,
  mode,
  blend,
  size,
  activeIndex,
  isAdjusting = false,
  onAdjust,
  onPhotoLoad,
}) {
  const styles = useStyles(createStyles);
  const isBlend = mode === 'blend';
  const paneSize = {
    width: isBlend ? size.width : (size.width - SPACING.xs) / 2,
    height: size.height,
  };
  // Fitting the moving layer too would shift the view after every adjustment.
  const viewport = getViewport(isAdjusting ? layers.slice(0, 1) : layers, paneSize);
  const { frameHeight } = viewport;
  const { zoomStyle, createZoomGesture, resetZoom } = useZoom(paneSize);
  const { liveTransform, createTransformGesture } = useTransformGesture({
    transform: layers[1].transform,
    frameHeight,
    onChange: onAdjust,
  });
  const movingStyle = useAnimatedStyle(() => ({
    ...getTransformStyle(liveTransform.get(), frameHeight),
    opacity: isBlend ? blend.get() : 1,
  }));

  // The transform gesture assumes an unzoomed pane.
  const handleGestureModeChange = useEffectEvent(resetZoom);
  useEffect(() => handleGestureModeChange(), [isAdjusting]);

  function renderPhoto({ photo }) {
    return (
      <StoredImage
        path={photo.fileUri}
        allowDownscaling={exceedsBitmapLimit(photo)}
        onLoad={() => onPhotoLoad?.(photo.id)}
      />
    );
  }

  const frameStyle = getFrameStyle(viewport, paneSize);
  const frames = [
    <View key="reference" accessible role="img" aria-label="First photo" style={frameStyle}>
      {renderPhoto(layers[0])}
    </View>,
    <Animated.View
      key="moving"
      accessible
      role="img"
      aria-label="Second photo"
      style={[frameStyle, movingStyle]}
    >
      {renderPhoto(layers[1])}
    </Animated.View>,
  ];
  const paneContents = isBlend ? [frames] : frames;

  return (
    <View style={styles.panes}>
      {paneContents.map((content, index) => (
        <GestureDetector
          key={index}
          gesture={isAdjusting ? createTransformGesture() : createZoomGesture()}
        >
          <View collapsable={false} style={[styles.pane, paneSize]}>
            <Animated.View style={[styles.content, zoomStyle]}>{content}</Animated.View>
            {!isBlend && index === activeIndex && <View style={styles.selection} />}
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panes: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.xs },
    pane: { borderRadius: RADIUS.input, backgroundColor: colors.surface, overflow: 'hidden' },
    content: { flex: 1, pointerEvents: 'none' },
    selection: {
      position: 'absolute',
      inset: 0,
      borderRadius: RADIUS.input,
      borderWidth: 2,
      borderColor: colors.primary,
    },
  });
