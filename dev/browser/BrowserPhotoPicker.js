import { FakePhotoPicker } from '../FakePhotoPicker';

const SAMPLE_PHOTOS = [
  { sampleName: 'male/front-2', exifDate: '2023-06-10T07:30:00' },
  { sampleName: 'male/left-side-2', exifDate: '2023-06-10T07:31:00' },
  { sampleName: 'male/front-1', exifDate: '2023-03-04T08:00:00' },
  { sampleName: 'male/left-side-1', exifDate: '2023-03-04T08:01:00' },
  { sampleName: 'male/back-1', exifDate: '2023-03-04T08:02:00' },
  { sampleName: 'male/front-3', exifDate: null },
];

/** Picks a few sample photos, unless `selection` has been set. */
export class BrowserPhotoPicker extends FakePhotoPicker {
  constructor({ files, samples }) {
    super({ files });
    this.samples = samples;
  }

  async copySelection(source, limit) {
    if (this.selection.length === 0) {
      for (const [index, { sampleName, exifDate }] of SAMPLE_PHOTOS.entries()) {
        this.selection.push({
          name: `IMG_${1001 + index}.jpg`,
          bytes: await this.samples.readSample(sampleName),
          exifDate,
        });
      }
    }
    return super.copySelection(source, limit);
  }
}
