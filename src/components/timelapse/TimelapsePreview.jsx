import { useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { PHOTO_ASPECT_RATIO, RADIUS, SPACING } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { IDENTITY_TRANSFORM } from '../../domain/alignment';
import { useSettings } from '../../hooks/useSettings';
import { formatFrameCaption } from '../../lib/timelapse/frames';
import { getFrameTransforms } from '../../lib/timelapse/frameTransforms';
import { usePrepareFrameQuery } from '../../store/timelapseEndpoints';
import { getTransformStyle } from '../compare/frameStyles';
import Backdrop from '../cutout/Backdrop';
import IconButton from '../ui/IconButton';
import PhotoTag from '../ui/PhotoTag';
import StoredImage from '../ui/StoredImage';

/** Aligns frame with the frames seen so far. After one loop, the result equals the video's. */
function useFrameTransform(photos, frame) {
  const [landmarksById, setLandmarksById] = useState({});
  if (frame?.landmarks && !landmarksById[frame.photo.id]) {
    setLandmarksById({ ...landmarksById, [frame.photo.id]: frame.landmarks });
  }
  const transforms = useMemo(
    () =>
      getFrameTransforms(photos.map((photo) => ({ ...photo, landmarks: landmarksById[photo.id] }))),
    [landmarksById, photos],
  );
  const frameIndex = photos.findIndex((photo) => photo.id === frame?.photo.id);
  return frameIndex >= 0 && frame.landmarks ? transforms[frameIndex] : IDENTITY_TRANSFORM;
}

/** Plays the frames as images. It prepares one at a time, and the export reuses that work. */
export default function TimelapsePreview({ photos, options, isSuspended }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { backdropId, units } = useSettings();
  const height = Math.round(useWindowDimensions().height * 0.38);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [stepCount, setStepCount] = useState(0);
  const { frameSeconds, isAligned, hasCutout, hasCaptions } = options;
  const { data: frame, isFetching } = usePrepareFrameQuery({
    photo: photos[stepCount % photos.length],
    isAligned,
    hasCutout,
  });
  const transform = useFrameTransform(photos, frame);
  const isAdvancing = isPlaying && !isSuspended && !isFetching;

  useEffect(() => {
    if (!isAdvancing) {
      return undefined;
    }
    const timerId = setTimeout(() => setStepCount(stepCount + 1), frameSeconds * 1000);
    return () => clearTimeout(timerId);
  }, [frameSeconds, isAdvancing, stepCount]);

  return (
    <View>
      <View style={[styles.preview, { height, width: height * PHOTO_ASPECT_RATIO }]}>
        {frame && (
          <>
            {frame.cutoutPath && <Backdrop backdropId={backdropId} />}
            <View style={[StyleSheet.absoluteFill, getTransformStyle(transform, height)]}>
              {/* A constant recyclingKey keeps the previous frame on screen while the next one loads. */}
              <StoredImage
                path={frame.cutoutPath ?? frame.photo.thumbnailUri ?? frame.photo.fileUri}
                recyclingKey="preview"
                label="Timelapse preview"
              />
            </View>
            {hasCaptions && <PhotoTag title={formatFrameCaption(frame.photo, units)} />}
          </>
        )}
        {isFetching && (
          <ActivityIndicator
            aria-label="Preparing the next photo"
            color={colors.accent}
            style={styles.indicator}
          />
        )}
      </View>
      <View style={styles.playButton}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause preview' : 'Play preview'}
          onPress={() => setIsPlaying(!isPlaying)}
        />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    preview: {
      alignSelf: 'center',
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
    },
    indicator: { position: 'absolute', top: SPACING.md, left: SPACING.md },
    playButton: { position: 'absolute', bottom: 0, right: 0 },
  });
