/** The backgrounds offered for a cutout. colors is the top and bottom of a vertical gradient. */
export const BACKDROPS = [
  { id: 'charcoal', name: 'Charcoal', colors: ['#3a3f4a', '#15171c'] },
  { id: 'black', name: 'Black', colors: ['#101012', '#000000'] },
  { id: 'stage', name: 'Stage', colors: ['#1e3a8a', '#0b1226'] },
  { id: 'studio', name: 'Studio', colors: ['#dfe3ea', '#aab1bd'] },
  { id: 'white', name: 'White', colors: ['#ffffff', '#f1f3f6'] },
];

export const DEFAULT_BACKDROP_ID = 'charcoal';

/** Returns the backdrop with backdropId, or the default one when there is none. */
export function getBackdrop(backdropId) {
  return (
    BACKDROPS.find(({ id }) => id === backdropId) ??
    BACKDROPS.find(({ id }) => id === DEFAULT_BACKDROP_ID)
  );
}
