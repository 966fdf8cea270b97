import { object, string } from 'yup';
import { NOTE_MAX_LENGTH } from '../constants/limits';
import { formatValue, parseDecimal } from './measurements';
import { convertValue, getDisplayUnit } from './units';

// Form values are { texts: { [metricId]: string }, note }.

// A smaller value would be displayed as 0.0.
const MIN_VALUE = 0.1;

/** Returns the message for the text of one field, or null when the text is blank or valid. */
export function getMeasurementError(text, metric, units) {
  if (text.trim() === '') {
    return null;
  }
  const value = parseDecimal(text);
  if (!value) {
    return 'Enter a number above zero.';
  }
  const unit = getDisplayUnit(metric.kind, units);
  const rangeUnit = getDisplayUnit(metric.kind, 'metric');
  const minimum = Math.max(MIN_VALUE, Math.floor(convertValue(metric.range.min, rangeUnit, unit)));
  const maximum = Math.ceil(convertValue(metric.range.max, rangeUnit, unit));
  return value < minimum || value > maximum ? `Enter ${minimum} to ${maximum} ${unit}.` : null;
}

/**
 * A text equal to its storedTexts entry is valid. Conversion can move a stored value out of range,
 * and an error in a field that is unedited, and possibly collapsed, must not block Save.
 */
export function createMeasurementSchema(metrics, units, storedTexts = {}) {
  const textSchemas = metrics.map((metric) => [
    metric.id,
    string()
      .default('')
      .test('isMeasurement', (text, context) => {
        if (text === storedTexts[metric.id]) {
          return true;
        }
        const message = getMeasurementError(text, metric, units);
        return message === null || context.createError({ message });
      }),
  ]);
  return object({
    texts: object(Object.fromEntries(textSchemas)),
    note: string().trim().max(NOTE_MAX_LENGTH, `Use ${NOTE_MAX_LENGTH} characters or fewer.`),
  });
}

function formatFieldText(measurement, unit) {
  if (!measurement) {
    return '';
  }
  if (measurement.unit === unit) {
    return String(measurement.value);
  }
  return formatValue(convertValue(measurement.value, measurement.unit, unit));
}

/** Returns the field texts for the stored measurements of one date. */
export function createFieldTexts(metrics, measurements, units) {
  return Object.fromEntries(
    metrics.map((metric) => {
      const measurement = measurements.find((candidate) => candidate.metric === metric.id);
      return [metric.id, formatFieldText(measurement, getDisplayUnit(metric.kind, units))];
    }),
  );
}

function isFieldEdited(metric, texts, storedTexts) {
  return parseDecimal(texts[metric.id]) !== parseDecimal(storedTexts[metric.id]);
}

/**
 * Returns { metric, value, unit } for each edited field; value is null for a cleared one.
 * An unedited field is omitted, so a value stored in the other unit is never rounded and rewritten.
 */
export function getMeasurementChanges({ metrics, texts, storedTexts, units }) {
  return metrics
    .filter((metric) => isFieldEdited(metric, texts, storedTexts))
    .map((metric) => ({
      metric: metric.id,
      value: parseDecimal(texts[metric.id]),
      unit: getDisplayUnit(metric.kind, units),
    }));
}

/** Returns "Weight 81 kg" for each stored value that saving texts would overwrite or delete. */
export function listReplacedValues({ metrics, texts, storedTexts, units }) {
  return metrics
    .filter((metric) => storedTexts[metric.id] !== '')
    .filter((metric) => isFieldEdited(metric, texts, storedTexts))
    .map(
      (metric) => `${metric.name} ${storedTexts[metric.id]} ${getDisplayUnit(metric.kind, units)}`,
    );
}
