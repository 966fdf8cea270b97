/** Abbreviations of the catalog names that do not fit a photo tile. The catalog is in poseTemplates. */
export const SHORT_POSE_NAMES = {
  'front-double-biceps': 'Front biceps',
  'front-lat-spread': 'Front lats',
  'back-double-biceps': 'Back biceps',
  'back-lat-spread': 'Back lats',
  'abdominals-and-thighs': 'Abs & thighs',
  'favorite-classic': 'Classic',
};
