import { getDivision } from './divisions';

const DIVISION_IMAGES = {
  bodybuilding: require('../../assets/divisions/bodybuilding.webp'),
  'classic-physique': require('../../assets/divisions/classic-physique.webp'),
  'mens-physique': require('../../assets/divisions/mens-physique.webp'),
  bikini: require('../../assets/divisions/bikini.webp'),
  figure: require('../../assets/divisions/figure.webp'),
  wellness: require('../../assets/divisions/wellness.webp'),
};

const POSE_IMAGES = {
  female: {
    front: require('../../assets/poses/female/front.webp'),
    'left-side': require('../../assets/poses/female/left-side.webp'),
    back: require('../../assets/poses/female/back.webp'),
    'right-side': require('../../assets/poses/female/right-side.webp'),
  },
  male: {
    front: require('../../assets/poses/male/front.webp'),
    'left-side': require('../../assets/poses/male/left-side.webp'),
    back: require('../../assets/poses/male/back.webp'),
    'right-side': require('../../assets/poses/male/right-side.webp'),
    'front-double-biceps': require('../../assets/poses/male/front-double-biceps.webp'),
    'front-lat-spread': require('../../assets/poses/male/front-lat-spread.webp'),
    'side-chest': require('../../assets/poses/male/side-chest.webp'),
    'back-double-biceps': require('../../assets/poses/male/back-double-biceps.webp'),
    'back-lat-spread': require('../../assets/poses/male/back-lat-spread.webp'),
    'side-triceps': require('../../assets/poses/male/side-triceps.webp'),
    'abdominals-and-thighs': require('../../assets/poses/male/abdominals-and-thighs.webp'),
    'most-muscular': require('../../assets/poses/male/most-muscular.webp'),
    'favorite-classic': require('../../assets/poses/male/favorite-classic.webp'),
    vacuum: require('../../assets/poses/male/vacuum.webp'),
  },
};

export const LINEUP_IMAGE = require('../../assets/paywall.webp');
export const APP_ICON_IMAGE = require('../../assets/splash-icon.png');

/** Returns undefined for the custom division. */
export function getDivisionImage(divisionId) {
  return DIVISION_IMAGES[divisionId];
}

/** Returns undefined for a custom pose. */
export function getPoseImage(poseId, divisionId) {
  return POSE_IMAGES[getDivision(divisionId).bodyType][poseId] ?? POSE_IMAGES.male[poseId];
}
