import { StyleSheet, View } from 'react-native';
import { PHOTO_ASPECT_RATIO, RADIUS } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { formatShortSlotName } from '../../domain/poses';
import AppText from '../ui/AppText';
import PhotoTag from '../ui/PhotoTag';

export default function SkippedTile({ slot }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <AppText variant="caption" tone="secondary">
        Skipped
      </AppText>
      <PhotoTag title={formatShortSlotName(slot)} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      aspectRatio: PHOTO_ASPECT_RATIO,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.tile,
      backgroundColor: colors.raised,
    },
  });
