import { WEIGHT_METRIC } from '../../data/metrics';
import { runInDisposalScope } from '../graphics/disposal';
import { writeJpeg } from '../graphics/imageFiles';
import { renderImage } from '../graphics/render';
import { createTextContext } from '../graphics/text';
import { MARGIN, SHEET_COLORS, SHEET_WIDTH } from './sheet/drawing';
import { createMeasurementSection, createWeightSection } from './sheet/numberSections';
import { createPoseSection } from './sheet/poseSection';
import { createNoteSection, createTitleSection } from './sheet/textSections';

const SECTION_GAP = 24;
const JPEG_QUALITY = 85;

/** A section is { height, drawSection(context) }, and draws from its own top left corner. */
function createSections(services, textContext, { report, reportProgress }) {
  const { checkIn, measurements, poses } = report;
  const weight = measurements.find((entry) => entry.metric === WEIGHT_METRIC.id);
  const otherEntries = measurements.filter((entry) => entry !== weight);
  return [
    createTitleSection(report),
    weight && createWeightSection(report, weight),
    otherEntries.length > 0 && createMeasurementSection(report, otherEntries),
    checkIn.note && createNoteSection(textContext, checkIn.note),
    poses.length > 0 && createPoseSection(services, report, reportProgress),
  ].filter(Boolean);
}

/** Writes a JPEG of the week to uri: the stage of prep, the numbers, the note and the poses. */
export function writeContactSheet(services, { report, uri, reportProgress }) {
  return runInDisposalScope(async (trackResource) => {
    const textContext = await createTextContext(services, trackResource);
    const sections = createSections(services, textContext, { report, reportProgress });
    const contentHeight = sections.reduce((sum, section) => sum + section.height + SECTION_GAP, 0);
    const size = { width: SHEET_WIDTH, height: contentHeight - SECTION_GAP + 2 * MARGIN };
    const image = await renderImage(services, size, async ({ canvas, skia }) => {
      canvas.clear(skia.Color(SHEET_COLORS.background));
      canvas.translate(MARGIN, MARGIN);
      for (const section of sections) {
        await section.drawSection({ ...textContext, canvas });
        canvas.translate(0, section.height + SECTION_GAP);
      }
    });
    await writeJpeg(services, trackResource(image), uri, JPEG_QUALITY);
  });
}
