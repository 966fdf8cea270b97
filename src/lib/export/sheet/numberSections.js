import { scaleLinear } from 'd3-scale';
import { formatShortDate } from '../../../domain/dates';
import { formatChange, formatValue } from '../../../domain/measurements';
import { formatMeasurementName } from '../../../domain/sessionSummary';
import { createPaint } from '../../graphics/text';
import { CONTENT_WIDTH, drawCard, drawParagraph, SHEET_COLORS } from './drawing';

const PADDING = 32;
const CARD_GAP = 24;
const CARD_HEIGHT = 210;
const MAX_COLUMN_COUNT = 5;
const WEIGHT_CARD_HEIGHT = 290;
const WEIGHT_SCALE = WEIGHT_CARD_HEIGHT / CARD_HEIGHT;
const CHART = { x: 640, top: 86, bottom: 196, dateY: 226 };
// Keeps a change of a tenth from filling the chart's height.
const CHART_MIN_RANGE = 1;

/** Draws the name, value and weekly change of entry, in a box of CARD_HEIGHT times scale. */
function drawMeasurement(context, report, entry, { x, y, width, scale = 1 }) {
  const changeText =
    entry.weeklyChange === null
      ? 'No value last week'
      : `${formatChange(entry.weeklyChange)} this week`;
  const changeColor = entry.weeklyChange === null ? SHEET_COLORS.secondary : SHEET_COLORS.accent;
  const lines = [
    {
      text: formatMeasurementName(report, entry),
      top: 24,
      size: 30,
      color: SHEET_COLORS.secondary,
    },
    {
      text: `${formatValue(entry.value)} ${entry.unit}`,
      top: 62,
      size: 66,
      color: SHEET_COLORS.text,
    },
    { text: changeText, top: 146, size: 32, color: changeColor },
  ];
  for (const { text, top, size, color } of lines) {
    drawParagraph(context, text, {
      x: x + PADDING,
      y: y + top * scale,
      width: width - 2 * PADDING,
      size: size * scale,
      color,
    });
  }
}

function drawWeighIns(context, { checkIn, recentWeights }) {
  const values = recentWeights.map((entry) => entry.value);
  const middleValue = (Math.max(...values) + Math.min(...values)) / 2;
  const range = Math.max(CHART_MIN_RANGE, Math.max(...values) - Math.min(...values));
  const getY = scaleLinear(
    [middleValue - range / 2, middleValue + range / 2],
    [CHART.bottom, CHART.top],
  );
  const width = (CONTENT_WIDTH - CHART.x - PADDING) / recentWeights.length;
  const points = [...recentWeights].reverse().map((entry, index) => ({
    ...entry,
    x: CHART.x + (index + 0.5) * width,
    y: getY(entry.value),
  }));
  const paint = createPaint(context, SHEET_COLORS.accent);
  paint.setStrokeWidth(5);

  points.forEach(({ x, y, date, value }, index) => {
    const label = { x: x - width / 2, width, isCentered: true };
    if (index > 0) {
      context.canvas.drawLine(points[index - 1].x, points[index - 1].y, x, y, paint);
    }
    context.canvas.drawCircle(x, y, 10, paint);
    drawParagraph(context, formatValue(value), { ...label, y: y - 62, size: 34 });
    drawParagraph(context, formatShortDate(date, checkIn.localDate), {
      ...label,
      y: CHART.dateY,
      size: 28,
      weight: 'regular',
      color: SHEET_COLORS.secondary,
    });
  });
}

/** The week's weight beside a chart of the latest weigh-ins. */
export function createWeightSection(report, weight) {
  return {
    height: WEIGHT_CARD_HEIGHT,
    drawSection(context) {
      drawCard(context, { x: 0, y: 0, width: CONTENT_WIDTH, height: WEIGHT_CARD_HEIGHT });
      drawMeasurement(context, report, weight, { x: 0, y: 0, width: CHART.x, scale: WEIGHT_SCALE });
      if (report.recentWeights.length > 1) {
        drawWeighIns(context, report);
      }
    },
  };
}

export function createMeasurementSection(report, entries) {
  const rowCount = Math.ceil(entries.length / MAX_COLUMN_COUNT);
  const columnCount = Math.ceil(entries.length / rowCount);
  const width = (CONTENT_WIDTH + CARD_GAP) / columnCount - CARD_GAP;
  return {
    height: rowCount * (CARD_HEIGHT + CARD_GAP) - CARD_GAP,
    drawSection(context) {
      entries.forEach((entry, index) => {
        const x = (index % columnCount) * (width + CARD_GAP);
        const y = Math.floor(index / columnCount) * (CARD_HEIGHT + CARD_GAP);
        drawCard(context, { x, y, width, height: CARD_HEIGHT });
        drawMeasurement(context, report, entry, { x, y, width });
      });
    },
  };
}
