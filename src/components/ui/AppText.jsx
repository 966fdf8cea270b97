import { StyleSheet, Text } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export const MAX_FONT_SCALE = 1.5;

export default function AppText({
  variant = 'body',
  tone = 'text',
  isCentered = false,
  isNumeric = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[tone] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
