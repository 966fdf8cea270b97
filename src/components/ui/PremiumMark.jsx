import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import Icon from './Icon';

export const PREMIUM_HINT = 'Needs Premium';

/** Marks an action that opens the paywall. isOverlaid pins it to its parent's top right corner. */
export default function PremiumMark({ isOverlaid = false }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, isOverlaid && styles.overlaid]}>
      <Icon name="diamond" size={11} tone="black" />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    mark: {
      width: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.amber,
    },
    overlaid: { position: 'absolute', top: -3, right: -3 },
  });
