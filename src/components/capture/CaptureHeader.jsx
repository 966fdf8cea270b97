import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { getCurrentSlot } from '../../domain/capturePrompts';
import { formatSlotName, getSlotKey } from '../../domain/poses';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Stack from '../ui/Stack';

const TALL_WINDOW_HEIGHT = 740;

export default function CaptureHeader({ session, onFlipCamera }) {
  const styles = useStyles(createStyles);
  const isTall = useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
  const { slots, orderIndex, cameraFacing } = session;
  return (
    <View style={styles.header}>
      <Stack isRow gap="xs">
        {slots.map((slot, index) => (
          <View
            key={getSlotKey(slot)}
            style={[
              styles.segment,
              index < orderIndex && styles.completed,
              index === orderIndex && styles.current,
            ]}
          />
        ))}
      </Stack>
      <Stack isRow gap="sm" style={isTall && styles.twoLines}>
        <AppText
          variant="display"
          role="heading"
          allowFontScaling={false}
          numberOfLines={2}
          style={styles.poseName}
        >
          {formatSlotName(getCurrentSlot(session))}
        </AppText>
        <IconButton
          icon="camera-reverse-outline"
          label={cameraFacing === 'front' ? 'Use back camera' : 'Use front camera'}
          onPress={onFlipCamera}
        />
      </Stack>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: {
      zIndex: 1,
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.sm,
      backgroundColor: colors.scrim,
    },
    segment: { flex: 1, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.track },
    completed: { backgroundColor: colors.primary },
    current: { backgroundColor: colors.white },
    // Reserving the second line keeps the preview from moving between poses.
    twoLines: { minHeight: 92 },
    poseName: { flex: 1 },
  });
