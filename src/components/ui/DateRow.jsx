import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatWeekdayDate } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import DateSheet from './DateSheet';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';

/** A row that edits a date. With isOptional, the date can be cleared to null. */
export default function DateRow({
  icon = 'calendar-outline',
  title,
  date,
  isOptional = false,
  minimumDate,
  maximumDate,
  onChange,
}) {
  const currentDate = useCurrentDate();
  const [isPicking, setIsPicking] = useState(false);
  const isClearable = isOptional && date !== null;
  return (
    <Stack isRow>
      <Stack isFilling>
        <Row
          icon={icon}
          title={title}
          caption={date ? formatWeekdayDate(date, currentDate) : 'Optional'}
          trailing={isClearable ? null : undefined}
          onPress={() => setIsPicking(true)}
        />
      </Stack>
      {isClearable && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close-circle"
            label={`Clear ${title.toLowerCase()}`}
            isPlain
            onPress={() => onChange(null)}
          />
        </View>
      )}
      {isPicking && (
        <DateSheet
          title={title}
          initialDate={date ?? currentDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  clearButton: { paddingRight: SPACING.xs },
});
