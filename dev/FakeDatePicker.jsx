import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../src/components/ui/AppText';
import Grid from '../src/components/ui/Grid';
import IconButton from '../src/components/ui/IconButton';
import Stack from '../src/components/ui/Stack';
import Touchable from '../src/components/ui/Touchable';
import { addDays, formatFullDate } from '../src/domain/dates';

const VISIBLE_DAY_COUNT = 42;

/** A month calendar with the props of the native date picker. */
export default function FakeDatePicker({ date, minimumDate, maximumDate, theme, onChange }) {
  const [month, setMonth] = useState(date.slice(0, 7));
  const firstDate = moment.utc(month).startOf('week').format('YYYY-MM-DD');
  const visibleDates = Array.from({ length: VISIBLE_DAY_COUNT }, (_, index) =>
    addDays(firstDate, index),
  );

  function shiftMonth(monthCount) {
    setMonth(moment.utc(month).add(monthCount, 'months').format('YYYY-MM'));
  }

  function renderDay(day) {
    if (!day.startsWith(month)) {
      return <View key={day} style={styles.day} />;
    }
    const isSelected = day === date;
    return (
      <Touchable
        key={day}
        label={formatFullDate(day)}
        isDisabled={day < minimumDate || day > maximumDate}
        onPress={() => onChange(day)}
        style={[styles.day, isSelected && { backgroundColor: theme.colors.primarySolid }]}
      >
        <AppText variant="rowTitle" tone={isSelected ? 'white' : 'text'}>
          {Number(day.slice(8))}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Stack gap="sm">
      <Stack isRow isSpread>
        <IconButton
          icon="play-back-outline"
          label="Previous year"
          isPlain
          onPress={() => shiftMonth(-12)}
        />
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isPlain
          onPress={() => shiftMonth(-1)}
        />
        <AppText variant="rowTitle">{moment.utc(month).format('MMM YYYY')}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isPlain
          onPress={() => shiftMonth(1)}
        />
        <IconButton
          icon="play-forward-outline"
          label="Next year"
          isPlain
          onPress={() => shiftMonth(12)}
        />
      </Stack>
      <Grid columnCount={7} gap={0}>
        {moment.weekdaysMin().map((weekday) => (
          <AppText key={weekday} variant="label" tone="secondary" isCentered>
            {weekday}
          </AppText>
        ))}
        {visibleDates.map(renderDay)}
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 22 },
});
