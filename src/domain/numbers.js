export function clampNumber(value, minimum, maximum) {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function getMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
