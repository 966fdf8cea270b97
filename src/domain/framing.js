import {
  convertToFramePoint,
  getBodyHeight,
  getCentroid,
  getDistance,
  matchMidpoints,
} from './alignment';

export const FRAMING_PROMPTS = {
  stepIntoFrame: 'Step into the frame',
  stepBackFeetCutOff: 'Step back, your feet are cut off',
  stepBackHeadCutOff: 'Step back, your head is cut off',
  moveAwayFeetCutOff: 'Move away from the camera, your feet are cut off',
  moveAwayHeadCutOff: 'Move away from the camera, your head is cut off',
  stepLeft: 'Step to your left',
  stepRight: 'Step to your right',
  stepForward: 'Step forward',
  stepBack: 'Step back',
  moveAway: 'Move away from the camera',
  comeCloser: 'Come closer',
  good: 'Good',
};

// By the direction in which the athlete faces: the step that moves them towards each image edge.
const SIDEWAYS_INSTRUCTIONS = {
  camera: { toImageLeft: 'stepRight', toImageRight: 'stepLeft' },
  away: { toImageLeft: 'stepLeft', toImageRight: 'stepRight' },
  imageLeft: { toImageLeft: 'stepForward', toImageRight: 'stepBack' },
  imageRight: { toImageLeft: 'stepBack', toImageRight: 'stepForward' },
};

const EDGE_MARGIN = 0.02;
const MAX_PROFILE_SHOULDER_WIDTH_PER_TORSO = 0.3;
const MIN_BODY_HEIGHT_PER_FRAME = 0.55;

// Each accepted range is at least one step wide, so that a step cannot cross it.
const CENTER_TOLERANCE_PER_BODY_HEIGHT = 0.15;
const GHOST_TOLERANCE_PER_BODY_HEIGHT = 0.1;
const SIZE_TOLERANCE_FACTOR = 1.1;

function createPhoto(landmarks) {
  return { width: landmarks.aspectRatio, height: 1, landmarks };
}

function getMidpoint(photo, names) {
  return getCentroid(names.map((name) => convertToFramePoint(photo, photo.landmarks.points[name])));
}

function getFacingDirection(photo) {
  const torsoLength = getDistance(
    getMidpoint(photo, ['leftShoulder', 'rightShoulder']),
    getMidpoint(photo, ['leftHip', 'rightHip']),
  );
  // In an unmirrored image, the left shoulder of an athlete who faces the camera is on the right.
  const shoulderOffset =
    getMidpoint(photo, ['leftShoulder']).x - getMidpoint(photo, ['rightShoulder']).x;
  if (Math.abs(shoulderOffset) > MAX_PROFILE_SHOULDER_WIDTH_PER_TORSO * torsoLength) {
    return shoulderOffset > 0 ? 'camera' : 'away';
  }
  const noseOffset = getMidpoint(photo, ['nose']).x - getMidpoint(photo, ['leftEar', 'rightEar']).x;
  return noseOffset > 0 ? 'imageRight' : 'imageLeft';
}

function areFeetCutOff(photo) {
  return photo.landmarks.bounds.bottom > 1 - EDGE_MARGIN;
}

function isHeadCutOff(photo) {
  return photo.landmarks.bounds.top < EDGE_MARGIN;
}

// On a tilted phone, coming closer would cut the athlete off and the prompts would alternate.
function canComeCloser(photo) {
  const { top, bottom } = photo.landmarks.bounds;
  const maxOffset = (0.5 - EDGE_MARGIN) / SIZE_TOLERANCE_FACTOR;
  const hasTopMargin = isHeadCutOff(photo) || 0.5 - top < maxOffset;
  const hasBottomMargin = areFeetCutOff(photo) || bottom - 0.5 < maxOffset;
  return hasTopMargin && hasBottomMargin;
}

// A part that the ghost also lacks is cut off on purpose.
function getCutOffInstruction(frame, ghost, isFacingCamera) {
  if (areFeetCutOff(frame) && !(ghost && areFeetCutOff(ghost))) {
    return isFacingCamera ? 'stepBackFeetCutOff' : 'moveAwayFeetCutOff';
  }
  if (isHeadCutOff(frame) && !(ghost && isHeadCutOff(ghost))) {
    return isFacingCamera ? 'stepBackHeadCutOff' : 'moveAwayHeadCutOff';
  }
  return null;
}

function compareWithCenter(frame) {
  const { top, bottom } = frame.landmarks.bounds;
  return {
    offset: getMidpoint(frame, ['leftShoulder', 'rightShoulder', 'leftHip', 'rightHip']).x,
    maxOffset: CENTER_TOLERANCE_PER_BODY_HEIGHT * getBodyHeight(frame),
    isTooSmall: bottom - top < MIN_BODY_HEIGHT_PER_FRAME,
    isTooLarge: false,
  };
}

function compareWithGhost(frame, ghost) {
  const matches = matchMidpoints(ghost, frame);
  if (matches.length < 2) {
    return compareWithCenter(frame);
  }
  const ghostPoints = matches.map((match) => match.reference);
  const framePoints = matches.map((match) => match.moving);
  const lastIndex = matches.length - 1;
  const sizeRatio =
    getDistance(framePoints[0], framePoints[lastIndex]) /
    getDistance(ghostPoints[0], ghostPoints[lastIndex]);
  return {
    offset: getCentroid(framePoints).x - getCentroid(ghostPoints).x,
    maxOffset: GHOST_TOLERANCE_PER_BODY_HEIGHT * getBodyHeight(frame),
    isTooSmall: sizeRatio < 1 / SIZE_TOLERANCE_FACTOR,
    isTooLarge: sizeRatio > SIZE_TOLERANCE_FACTOR,
  };
}

/**
 * Returns the FRAMING_PROMPTS id of the next correction: towards the ghost's position and size or,
 * without a ghost, towards a centred whole body. Both images are upright and unmirrored.
 */
export function getFramingInstruction(frameLandmarks, ghostLandmarks) {
  if (!frameLandmarks) {
    return 'stepIntoFrame';
  }
  const frame = createPhoto(frameLandmarks);
  const ghost = ghostLandmarks ? createPhoto(ghostLandmarks) : null;
  const facingDirection = getFacingDirection(frame);
  const isFacingCamera = facingDirection === 'camera';

  const cutOffInstruction = getCutOffInstruction(frame, ghost, isFacingCamera);
  if (cutOffInstruction) {
    return cutOffInstruction;
  }
  const comparison = ghost ? compareWithGhost(frame, ghost) : compareWithCenter(frame);
  if (Math.abs(comparison.offset) > comparison.maxOffset) {
    const { toImageLeft, toImageRight } = SIDEWAYS_INSTRUCTIONS[facingDirection];
    return comparison.offset > 0 ? toImageLeft : toImageRight;
  }
  if (comparison.isTooLarge) {
    return isFacingCamera ? 'stepBack' : 'moveAway';
  }
  return comparison.isTooSmall && canComeCloser(frame) ? 'comeCloser' : 'good';
}
