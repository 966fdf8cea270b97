export function convertLogitToProbability(logit) {
  return 1 / (1 + Math.exp(-logit));
}
