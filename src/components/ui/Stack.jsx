import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Lays out children in a column, or in a vertically centred row. gap is a key of SPACING. */
export default function Stack({
  gap,
  isRow = false,
  isSpread = false,
  isWrapping = false,
  isFilling = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        gapStyles[gap],
        isRow && styles.row,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        isFilling && styles.filling,
        style,
      ]}
      {...viewProps}
    />
  );
}

const gapStyles = Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }]));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
  filling: { flex: 1 },
});
