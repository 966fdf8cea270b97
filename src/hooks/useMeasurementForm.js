import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';
import {
  createFieldTexts,
  createMeasurementSchema,
  getMeasurementChanges,
} from '../domain/measurementForm';
import { useListMeasurementsOnDateQuery, useListMetricsQuery } from '../store/measurementEndpoints';
import { useDiscardGuard } from './useDiscardGuard';
import { useSettings } from './useSettings';

/**
 * The form for the measurements of one date and a note. When date changes, it shows that date's
 * stored values and keeps the edited fields. submitForm(saveChanges) validates, then awaits
 * saveChanges({ measurementChanges, note }) and resolves to whether it was called.
 */
export function useMeasurementForm({ date, note }) {
  const { units } = useSettings();
  const metricsQuery = useListMetricsQuery();
  const storedQuery = useListMeasurementsOnDateQuery(date ?? skipToken);
  const metrics = metricsQuery.data ?? [];
  const storedTexts = createFieldTexts(metrics, storedQuery.currentData ?? [], units);
  const storedNote = note ?? '';

  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createMeasurementSchema(metrics, units)),
    mode: 'onTouched',
    values: { texts: storedTexts, note: storedNote },
    resetOptions: { keepDirtyValues: true },
  });
  const values = useWatch({ control });
  // keepDirtyValues works only while dirtyFields is subscribed to.
  const editedMetricIds = Object.keys(formState.dirtyFields.texts ?? {});
  const discardGuard = useDiscardGuard(
    values.note !== storedNote ||
      editedMetricIds.some((metricId) => values.texts[metricId] !== storedTexts[metricId]),
  );

  async function submitForm(saveChanges) {
    let isSaved = false;
    await handleSubmit(async (validValues) => {
      const measurementChanges = getMeasurementChanges({
        metrics,
        texts: validValues.texts,
        storedTexts,
        units,
      });
      await saveChanges({ measurementChanges, note: validValues.note });
      discardGuard.allowExit();
      isSaved = true;
    })();
    return isSaved;
  }

  return {
    control,
    metrics,
    queries: [metricsQuery, storedQuery],
    discardDialogProps: discardGuard.dialogProps,
    submitForm,
  };
}
