import { FRAME_ASPECT_RATIO } from '../../domain/alignment';

/** Positions the 3:4 frame in a pane so that the viewport's centre is at the centre of the pane. */
export function getFrameStyle({ centerX, centerY, frameHeight }, paneSize) {
  const frameWidth = frameHeight * FRAME_ASPECT_RATIO;
  return {
    position: 'absolute',
    left: (paneSize.width - frameWidth) / 2 - centerX * frameHeight,
    top: (paneSize.height - frameHeight) / 2 - centerY * frameHeight,
    width: frameWidth,
    height: frameHeight,
  };
}

export function getTransformStyle({ scale, rotate, dx, dy }, frameHeight) {
  'worklet';
  // toFixed avoids exponent notation, which the native angle parser rejects.
  return {
    transform: [
      { translateX: dx * frameHeight },
      { translateY: dy * frameHeight },
      { rotate: `${rotate.toFixed(5)}rad` },
      { scale },
    ],
  };
}
