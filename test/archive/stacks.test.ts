import { writeInstance, type InstanceContent } from '../../dev/stand-ins/archive/series';
import { buildManifest, SeriesBuilder } from '../../server/src/archive/import/series-builder';
import { transcodeInstance } from '../../server/src/archive/transcode/transcode-instance';

const SAGITTAL = [0, 1, 0, 0, 0, -1];
const LABEL = { modality: 'CT', description: '', studyDate: null, studyTime: null };

function buildSlice(z: number, attributes: InstanceContent = {}): InstanceContent {
  return { ImagePositionPatient: [0, 0, z], ...attributes };
}

/** Instances are numbered from 1, unless `contents` says otherwise. */
async function importInstances(contents: InstanceContent[]) {
  const builder = new SeriesBuilder(() => Promise.resolve());
  for (const [index, content] of contents.entries()) {
    const file = writeInstance({ InstanceNumber: index + 1, ...content });
    await builder.addInstance(index, await transcodeInstance(file));
  }
  return buildManifest(LABEL, await builder.finishStacks());
}

async function listInstanceNumbers(contents: InstanceContent[]) {
  const { stacks } = await importInstances(contents);
  return stacks.map((stack) => stack.frames.map((frame) => frame.instanceNumber));
}

test('slices that share InstanceNumber 1 are ordered by position', async () => {
  const { stacks } = await importInstances(
    [10, -5, 2].map((z) => buildSlice(z, { InstanceNumber: 1 })),
  );

  expect(stacks[0].frames.map((frame) => frame.positionMm)).toEqual([-5, 2, 10]);
});

test('sagittal slices are ordered along their own normal', async () => {
  const slices = [1, 3, 2].map((x) => ({
    ImageOrientationPatient: SAGITTAL,
    ImagePositionPatient: [x, 0, 0],
  }));

  expect(await listInstanceNumbers(slices)).toEqual([[2, 3, 1]]);
});

test('a diffusion series gives one labelled stack for each b-value', async () => {
  const slices = [0, 5].flatMap((z) =>
    [0, 1000].map((DiffusionBValue) => buildSlice(z, { DiffusionBValue })),
  );

  expect((await importInstances(slices)).stacks).toMatchObject([
    { label: 'b=0', frames: [{ instanceNumber: 1 }, { instanceNumber: 3 }] },
    { label: 'b=1000', frames: [{ instanceNumber: 2 }, { instanceNumber: 4 }] },
  ]);
});

test('echoes are separated whatever their order', async () => {
  const slices = [
    buildSlice(0, { EchoTime: 10 }),
    buildSlice(0, { EchoTime: 90 }),
    buildSlice(5, { EchoTime: 90 }),
    buildSlice(5, { EchoTime: 10 }),
  ];

  expect(await listInstanceNumbers(slices)).toEqual([
    [1, 4],
    [2, 3],
  ]);
});

test('repeated positions with no distinguishing attribute are not interleaved', async () => {
  const slices = [0, 0, 5, 5].map((z, index) => buildSlice(z, { AcquisitionNumber: index }));

  expect(await listInstanceNumbers(slices)).toEqual([
    [1, 3],
    [2, 4],
  ]);
});

test('a volume scanned in several acquisitions stays one stack', async () => {
  const slices = [0, 5, 10].map((z) => buildSlice(z, { AcquisitionNumber: z }));

  expect(await listInstanceNumbers(slices)).toEqual([[1, 2, 3]]);
});

test('a localizer in another plane is its own stack', async () => {
  const localizer = buildSlice(2, { ImageOrientationPatient: SAGITTAL });

  expect(await listInstanceNumbers([buildSlice(0), localizer, buildSlice(5)])).toEqual([
    [1, 3],
    [2],
  ]);
});

test('the views of a rotating projection are one stack', async () => {
  const views = [0, 0.5, 1, 1.5].map((angle) =>
    buildSlice(0, { ImageOrientationPatient: [Math.cos(angle), Math.sin(angle), 0, 0, 0, -1] }),
  );

  expect(await listInstanceNumbers(views)).toEqual([[1, 2, 3, 4]]);
});

test('images with no position are ordered by InstanceNumber', async () => {
  const images = [10, 2, 1].map((InstanceNumber) => ({ InstanceNumber }));

  expect(await listInstanceNumbers(images)).toEqual([[1, 2, 10]]);
});

test('each slice of a stack keeps its own rescale', async () => {
  const { formats, stacks } = await importInstances([
    buildSlice(0, { RescaleSlope: 1, RescaleIntercept: -1024 }),
    buildSlice(1, { RescaleSlope: 0.5, RescaleIntercept: 0 }),
  ]);

  expect(stacks[0].frames.map((frame) => formats[frame.formatIndex])).toMatchObject([
    { rescaleSlope: 1, rescaleIntercept: -1024 },
    { rescaleSlope: 0.5, rescaleIntercept: 0 },
  ]);
});
