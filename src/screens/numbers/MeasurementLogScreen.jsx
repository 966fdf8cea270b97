import { useState } from 'react';
import CustomMetricForm from '../../components/numbers/CustomMetricForm';
import MeasurementFields from '../../components/numbers/MeasurementFields';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Chip from '../../components/ui/Chip';
import DateRow from '../../components/ui/DateRow';
import DiscardDialog from '../../components/ui/DiscardDialog';
import FieldError from '../../components/ui/FieldError';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Sheet from '../../components/ui/Sheet';
import Stack from '../../components/ui/Stack';
import StackHeader from '../../components/ui/StackHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useMeasurementForm } from '../../hooks/useMeasurementForm';
import { useLogMeasurementsMutation } from '../../store/measurementEndpoints';

export default function MeasurementLogScreen({ navigation, route }) {
  const currentDate = useCurrentDate();
  const [date, setDate] = useState(route.params?.date ?? currentDate);
  const [isAddingMetric, setIsAddingMetric] = useState(false);
  const [logMeasurements] = useLogMeasurementsMutation();
  const {
    control,
    metrics,
    queries,
    discardDialogProps,
    replacedValues,
    resetClearedFields,
    submitForm,
  } = useMeasurementForm({
    date,
  });
  const isLoaded = hasLoaded(...queries);
  const isFutureDate = date > currentDate;

  const [handleSave, isSaving] = useAsyncAction(async () => {
    const isSaved = await submitForm(({ measurementChanges }) =>
      logMeasurements({ date, measurementChanges }).unwrap(),
    );
    if (isSaved) {
      navigation.goBack();
    }
  }, 'Couldn’t save your numbers. Try again.');

  function handleDateChange(nextDate) {
    resetClearedFields();
    setDate(nextDate);
  }

  return (
    <Screen
      header={<StackHeader title="Log numbers" />}
      footer={
        <Button
          title="Save"
          icon="checkmark"
          isDisabled={!isLoaded || isFutureDate}
          isBusy={isSaving}
          onPress={handleSave}
        />
      }
    >
      <RowGroup>
        <DateRow title="Date" date={date} maximumDate={currentDate} onChange={handleDateChange} />
      </RowGroup>
      {isFutureDate && <FieldError message="Pick today or an earlier date." />}
      {isLoaded ? (
        <MeasurementFields control={control} metrics={metrics} />
      ) : (
        <QueryFallback queries={queries} />
      )}
      {replacedValues.length > 0 && (
        <AppText variant="caption" tone="warning">
          Saving replaces what you logged that day: {replacedValues.join(', ')}.
        </AppText>
      )}
      <Stack isRow>
        <Chip icon="add" title="Track something else" onPress={() => setIsAddingMetric(true)} />
      </Stack>
      {isAddingMetric && (
        <Sheet title="New measurement" onClose={() => setIsAddingMetric(false)}>
          <CustomMetricForm metrics={metrics} onCreated={() => setIsAddingMetric(false)} />
        </Sheet>
      )}
      <DiscardDialog {...discardDialogProps} />
    </Screen>
  );
}
