import { TileMode } from '@shopify/react-native-skia/lib/module/skia/types';
import { createInputTensor } from './modelInput';
import { convertLogitToProbability } from './probability';
import { convertToImagePoint, createBodyRegion } from './region';

const INPUT_FORMAT = { inputSize: 224, minValue: -1, tileMode: TileMode.Decal };
const VALUES_PER_ANCHOR = 12;
const BODY_CENTER_OFFSET = 4;
const BODY_CIRCLE_OFFSET = 6;

// The model's anchors are the cell centres of these grids, in this order and row by row.
const ANCHOR_GRIDS = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
];

function getAnchorPoint(anchorIndex) {
  let indexInGrid = anchorIndex;
  for (const { gridSize, anchorsPerCell } of ANCHOR_GRIDS) {
    const cellIndex = Math.floor(indexInGrid / anchorsPerCell);
    if (cellIndex < gridSize ** 2) {
      return {
        x: ((cellIndex % gridSize) + 0.5) / gridSize,
        y: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
      };
    }
    indexInGrid -= gridSize ** 2 * anchorsPerCell;
  }
  throw new Error(`anchorIndex ${anchorIndex} is outside the detector's grids`);
}

/** Returns { score, region } of the most probable person within searchRegion of image. */
export async function runDetector(services, image, searchRegion) {
  const input = await createInputTensor(services, image, searchRegion, INPUT_FORMAT);
  const [anchorValues, logits] = await services.poseModels.runDetector(input);
  const maxLogit = logits.reduce((maximum, logit) => Math.max(maximum, logit));
  const anchorIndex = logits.indexOf(maxLogit);
  const anchor = getAnchorPoint(anchorIndex);

  function readKeypoint(valueOffset) {
    const offset = anchorIndex * VALUES_PER_ANCHOR + valueOffset;
    return convertToImagePoint(searchRegion, {
      x: anchor.x + anchorValues[offset] / INPUT_FORMAT.inputSize,
      y: anchor.y + anchorValues[offset + 1] / INPUT_FORMAT.inputSize,
    });
  }

  return {
    score: convertLogitToProbability(maxLogit),
    region: createBodyRegion(readKeypoint(BODY_CENTER_OFFSET), readKeypoint(BODY_CIRCLE_OFFSET)),
  };
}
