import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import MeasurementFields from '../numbers/MeasurementFields';
import Chip from '../ui/Chip';
import Stack from '../ui/Stack';
import TextField from '../ui/TextField';

const COLLAPSED_METRIC_COUNT = 2;

/** A check-in's measurements and note. Unless isExpanded, it starts with weight and waist only. */
export default function CheckInFields({ control, metrics, isExpanded = false }) {
  const [hasAllMetrics, setHasAllMetrics] = useState(isExpanded);
  const [hasNote, setHasNote] = useState(isExpanded);
  return (
    <>
      <MeasurementFields
        control={control}
        metrics={hasAllMetrics ? metrics : metrics.slice(0, COLLAPSED_METRIC_COUNT)}
      />
      {hasNote && (
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Sleep, energy, anything your coach should know"
          multiline
          autoFocus={!isExpanded}
        />
      )}
      {!(hasAllMetrics && hasNote) && (
        <Stack isRow isWrapping style={styles.chips}>
          {!hasAllMetrics && (
            <Chip icon="add" title="More measurements" onPress={() => setHasAllMetrics(true)} />
          )}
          {!hasNote && (
            <Chip icon="add" title="Note" label="Add note" onPress={() => setHasNote(true)} />
          )}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm, marginVertical: -SPACING.xs },
});
