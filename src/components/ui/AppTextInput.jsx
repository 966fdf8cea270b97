import { StyleSheet, TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE } from './AppText';

export default function AppTextInput({ label, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.secondary}
      selectionColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing field draws the focus ring.
  input: { outlineWidth: 0, outlineStyle: 'solid' },
});
