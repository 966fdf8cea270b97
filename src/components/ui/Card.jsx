import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';

/** With tone, the card is tinted and outlined in that colour. */
export default function Card({ tone, isPadded = true, style, ...viewProps }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const toneStyle = tone && {
    backgroundColor: colors.tints[tone],
    borderColor: colors.outlines[tone],
  };
  return <View style={[styles.card, isPadded && styles.padded, toneStyle, style]} {...viewProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    padded: { padding: SPACING.lg, gap: SPACING.md },
  });
