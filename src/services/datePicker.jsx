import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { createLocalInstant, getLocalDate } from '../domain/dates';

function NativeDatePicker({ date, minimumDate, maximumDate, theme, onChange, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={createLocalInstant(date)}
      minimumDate={minimumDate ? createLocalInstant(minimumDate, '00:00') : undefined}
      maximumDate={maximumDate ? createLocalInstant(maximumDate, '23:59') : undefined}
      accentColor={theme.colors.primary}
      themeVariant={theme.isDark ? 'dark' : 'light'}
      onValueChange={(_event, instant) => onChange(getLocalDate(instant))}
      onDismiss={onDismiss}
      style={styles.picker}
    />
  );
}

/** Picker is a view on iOS (isInline) and a dialog that opens on mount on Android. */
export function createDatePicker() {
  return { Picker: NativeDatePicker, isInline: Platform.OS === 'ios' };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
