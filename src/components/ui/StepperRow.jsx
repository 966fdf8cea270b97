import { StyleSheet } from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';
import Stack from './Stack';

export default function StepperRow({ title, value, valueText, range, onChange }) {
  const name = title.toLowerCase();
  const stepper = (
    <Stack isRow style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${name}`}
        isDisabled={value <= range.min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="rowTitle" isCentered isNumeric aria-live="polite" style={styles.value}>
        {valueText}
      </AppText>
      <IconButton
        icon="add"
        label={`Increase ${name}`}
        isDisabled={value >= range.max}
        onPress={() => onChange(value + 1)}
      />
    </Stack>
  );
  return <Row title={title} trailing={stepper} />;
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -3 },
  value: { minWidth: 52 },
});
