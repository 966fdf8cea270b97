import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import Button from './Button';
import Sheet from './Sheet';

/** Asks for one date with the platform's picker. Calls onClose after onSelect, or on cancellation. */
export default function DateSheet({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}) {
  const { Picker, isInline } = useServices().datePicker;
  const theme = useTheme();
  const [date, setDate] = useState(initialDate);
  const pickerProps = { date, minimumDate, maximumDate, theme };

  function selectDate(selectedDate) {
    onSelect(selectedDate);
    onClose();
  }

  if (!isInline) {
    return <Picker {...pickerProps} onChange={selectDate} onDismiss={onClose} />;
  }
  return (
    <Sheet
      title={title}
      footer={<Button title="Done" onPress={() => selectDate(date)} />}
      onClose={onClose}
    >
      <Picker {...pickerProps} onChange={setDate} />
    </Sheet>
  );
}
