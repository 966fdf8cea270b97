/** `range` is the plausible range in the metric unit of the kind (kg, cm or %). */
export const WEIGHT_METRIC = {
  id: 'weight',
  name: 'Weight',
  kind: 'mass',
  range: { min: 25, max: 350 },
};

export const WAIST_METRIC = {
  id: 'waist',
  name: 'Waist',
  kind: 'length',
  range: { min: 40, max: 250 },
};

export const BUILT_IN_METRICS = [
  WEIGHT_METRIC,
  WAIST_METRIC,
  { id: 'chest', name: 'Chest', kind: 'length', range: { min: 50, max: 250 } },
  { id: 'hips', name: 'Hips', kind: 'length', range: { min: 50, max: 250 } },
  { id: 'arms', name: 'Arms', kind: 'length', range: { min: 15, max: 90 } },
  { id: 'thighs', name: 'Thighs', kind: 'length', range: { min: 25, max: 130 } },
];

export const CUSTOM_METRIC_RANGES = {
  length: { min: 0.1, max: 300 },
  mass: { min: 0.1, max: 600 },
  percent: { min: 0.1, max: 100 },
};
