import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Lays out children in columns of equal width. For short lists; long ones use PagedList. */
export default function Grid({ columnCount, gap = SPACING.sm, children }) {
  const cellStyle = { width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2 };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={cellStyle}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
