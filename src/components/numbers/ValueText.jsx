import { StyleSheet } from 'react-native';
import { formatValue } from '../../domain/measurements';
import AppText from '../ui/AppText';

export default function ValueText({ value, unit, variant = 'value' }) {
  return (
    <AppText variant={variant} isNumeric maxFontSizeMultiplier={1.2}>
      {formatValue(value)}
      <AppText tone="secondary" style={styles.unit}>{` ${unit}`}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Nested text inherits these, and a nested lineHeight would clip the number.
  unit: { fontWeight: '400', letterSpacing: 0, lineHeight: undefined },
});
