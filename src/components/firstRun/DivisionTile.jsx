import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { getDivisionImage } from '../../data/artwork';
import { formatCount } from '../../domain/text';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export default function DivisionTile({ division, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const poseCount = division.poseIds.length - division.disabledPoseIds.length;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={division.name}
      onPress={onPress}
      style={styles.target}
    >
      <Card isPadded={false} style={styles.tile}>
        {isSelected && (
          <View style={styles.selection}>
            <Icon name="checkmark-circle" size={22} tone="accent" />
          </View>
        )}
        <Image source={getDivisionImage(division.id)} style={styles.image} />
        <AppText variant="rowTitle" maxFontSizeMultiplier={1.05}>
          {division.name}
        </AppText>
        <AppText variant="caption" tone="secondary">
          {formatCount(poseCount, 'pose')}
        </AppText>
      </Card>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { flexGrow: 1 },
    tile: { flexGrow: 1, padding: SPACING.md, paddingTop: 94 },
    image: { position: 'absolute', top: SPACING.xs, right: SPACING.xs, width: 100, height: 100 },
    selection: {
      position: 'absolute',
      inset: -1,
      padding: SPACING.sm,
      borderRadius: RADIUS.card,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.tints.accent,
    },
  });
