const UNITS_BY_SYSTEM = {
  metric: { mass: 'kg', length: 'cm', percent: '%' },
  imperial: { mass: 'lb', length: 'in', percent: '%' },
};

const METRIC_FACTORS = { kg: 1, lb: 0.45359237, cm: 1, in: 2.54, '%': 1 };

export const UNIT_SYSTEM_OPTIONS = [
  { value: 'metric', label: 'kg and cm' },
  { value: 'imperial', label: 'lb and in' },
];

/** Returns the unit of a metric kind (mass, length or percent) in units (metric or imperial). */
export function getDisplayUnit(kind, units) {
  return UNITS_BY_SYSTEM[units][kind];
}

export function convertValue(value, sourceUnit, targetUnit) {
  if (sourceUnit === targetUnit) {
    return value;
  }
  return (value * METRIC_FACTORS[sourceUnit]) / METRIC_FACTORS[targetUnit];
}

/** Converts a value in kg, cm or % to targetUnit of the same kind. */
export function convertMetricValue(value, targetUnit) {
  return value / METRIC_FACTORS[targetUnit];
}

/** Returns a copy of a { value, unit } measurement in targetUnit. */
export function convertMeasurement(measurement, targetUnit) {
  const value = convertValue(measurement.value, measurement.unit, targetUnit);
  return { ...measurement, value, unit: targetUnit };
}
