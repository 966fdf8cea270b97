import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm, useWatch } from 'react-hook-form';
import {
  createFieldTexts,
  createMeasurementSchema,
  getMeasurementChanges,
  listReplacedValues,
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

  const { control, handleSubmit, formState, resetField } = useForm({
    resolver: yupResolver(createMeasurementSchema(metrics, units, storedTexts)),
    mode: 'onTouched',
    values: { texts: storedTexts, note: storedNote },
    resetOptions: {
      keepDirtyValues: true,
      keepErrors: true,
      keepIsSubmitted: true,
      keepTouched: true,
    },
  });
  const values = useWatch({ control });
  // keepDirtyValues works only while dirtyFields is subscribed to.
  const dirtyTexts = formState.dirtyFields.texts ?? {};
  const editedMetrics = metrics.filter((metric) => dirtyTexts[metric.id]);
  const discardGuard = useDiscardGuard(
    values.note !== storedNote ||
      editedMetrics.some(({ id }) => values.texts[id] !== storedTexts[id]),
  );

  /** Call before date changes, or a field cleared on this date deletes the next date's value. */
  function resetClearedFields() {
    editedMetrics
      .filter(({ id }) => values.texts[id].trim() === '')
      .forEach(({ id }) => resetField(`texts.${id}`));
  }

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
    replacedValues: listReplacedValues({
      metrics: editedMetrics,
      texts: values.texts,
      storedTexts,
      units,
    }),
    resetClearedFields,
    submitForm,
  };
}
