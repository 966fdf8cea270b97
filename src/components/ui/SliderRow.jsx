import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppSlider from './AppSlider';
import AppText from './AppText';
import Stack from './Stack';

export default function SliderRow({ title, value, valueText, range, onChange }) {
  // The native slider jumps if its value prop changes during a drag.
  const [initialValue] = useState(value);

  function handleValueChange(sliderValue) {
    // The native value is a 32-bit float.
    const roundedValue = Number(sliderValue.toFixed(3));
    if (roundedValue !== value) {
      onChange(roundedValue);
    }
  }

  return (
    <View style={styles.row}>
      <Stack isRow isSpread gap="md">
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="rowTitle" tone="accent" isNumeric>
          {valueText}
        </AppText>
      </Stack>
      <AppSlider
        label={title}
        range={range}
        value={initialValue}
        onValueChange={handleValueChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  title: { flexShrink: 1 },
});
