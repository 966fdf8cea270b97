import { assert, date, integer, property } from 'fast-check';

const SEED = 20270108;

export const dateArbitrary = date({
  min: new Date('2000-01-01'),
  max: new Date('2060-12-31'),
  noInvalidDate: true,
}).map((instant) => instant.toISOString().slice(0, 10));

export const dayCountArbitrary = integer({ min: -2000, max: 2000 });

/** A value from 25.00 to 350.00. */
export const valueArbitrary = integer({ min: 2500, max: 35000 }).map((count) => count / 100);

/** Takes the arguments of fast-check's property: arbitraries, followed by a predicate. */
export function assertProperty(...parameters) {
  assert(property(...parameters), { seed: SEED, numRuns: 200 });
}
