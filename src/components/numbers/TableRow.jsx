import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { formatWeekdayDate } from '../../domain/dates';
import { formatChange, formatValue } from '../../domain/measurements';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

export function TableHeading({ unit }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.row, styles.heading]}>
      <AppText variant="label" tone="secondary" style={styles.date}>
        Date
      </AppText>
      <AppText variant="label" tone="secondary" style={styles.number}>
        {unit}
      </AppText>
      <AppText variant="label" tone="secondary" maxFontSizeMultiplier={1.15} style={styles.number}>
        Weekly
      </AppText>
    </View>
  );
}

export default function TableRow({ row, isLast, onPress }) {
  const styles = useStyles(createStyles);
  const dateText = formatWeekdayDate(row.date, useCurrentDate());
  const valueText = formatValue(row.value);
  const changeText = formatChange(row.weeklyChange);
  return (
    <Touchable
      label={`${dateText}, ${valueText} ${row.unit}, weekly change ${changeText}`}
      onPress={onPress}
      pressedStyle={styles.pressed}
      style={[styles.row, isLast && styles.last]}
    >
      <AppText variant="rowTitle" style={[styles.date, styles.regular]}>
        {dateText}
      </AppText>
      <AppText variant="rowTitle" isNumeric style={styles.number}>
        {valueText}
      </AppText>
      <AppText variant="rowTitle" tone="accent" isNumeric style={styles.number}>
        {changeText}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: TOUCH_TARGET_SIZE + 2,
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: SPACING.lg,
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    heading: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    pressed: { backgroundColor: colors.raised },
    date: { flex: 1 },
    regular: { fontSize: 15, fontWeight: '400' },
    number: { minWidth: '22%', textAlign: 'right' },
  });
