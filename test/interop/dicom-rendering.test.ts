import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { renderSamples } from '@tele/contract/viewer';
import dcmjs from 'dcmjs';
import { writeInstance, type InstanceContent } from '../../dev/stand-ins/archive/series';
import { getTag, type Keyword } from '../../server/src/archive/dicom/dataset';
import { decodeFrame } from '../../server/src/archive/transcode/htj2k';
import { transcodeInstance } from '../../server/src/archive/transcode/transcode-instance';

const SIGNED_RAMP = {
  Rows: 32,
  Columns: 32,
  PixelRepresentation: 1,
  RescaleIntercept: undefined,
  RescaleSlope: undefined,
  pixels: Int16Array.from({ length: 1024 }, (_value, index) => index - 512),
};
const WINDOW = { WindowCenter: 100, WindowWidth: 300 };

const directory = mkdtempSync(path.join(tmpdir(), 'dicom-rendering-'));
const filePath = path.join(directory, 'instance.dcm');
afterAll(() => rmSync(directory, { recursive: true }));

/** A table for the inputs -300 to 499, whose LUTData has the VR US. */
function buildLutElement(sequence: Keyword, computeEntry: (index: number) => number) {
  const entries = Array.from({ length: 800 }, (_entry, index) => Math.round(computeEntry(index)));
  const item = {
    [getTag('LUTDescriptor')]: { vr: 'SS', Value: [entries.length, -300, 16] },
    [getTag('LUTData')]: { vr: 'US', Value: entries },
  };
  return { [getTag(sequence)]: { vr: 'SQ', Value: [item] } };
}

function writeRampFile(content: InstanceContent, elements: object, syntaxOption: string) {
  const file = dcmjs.data.DicomMessage.readFile(
    writeInstance({ ...SIGNED_RAMP, ...content }).buffer,
  );
  Object.assign(file.dict, elements);
  const sourcePath = path.join(directory, 'source.dcm');
  writeFileSync(sourcePath, new Uint8Array(file.write()));
  execFileSync('dcmconv', [syntaxOption, sourcePath, filePath]);
}

/** The largest difference between the default picture and DCMTK's, in 8-bit grey levels. */
async function measureGreyError(voiOption: string) {
  const [{ segments, format, window }] = (await transcodeInstance(readFileSync(filePath))).frames;
  const samples = await decodeFrame(Buffer.concat(segments), format);
  const rgba = new Uint8ClampedArray(samples.length * 4);
  renderSamples(samples, format, window, rgba);
  const picture = execFileSync('dcm2pnm', ['-q', voiOption, '1', '--write-raw-pnm', filePath]);
  const expectedGreys = [...picture.subarray(-samples.length)];
  return Math.max(...expectedGreys.map((grey, index) => Math.abs(grey - rgba[index * 4])));
}

describe.each(['--write-xfer-little', '--write-xfer-implicit', '--write-xfer-big'])(
  'with %s',
  (syntaxOption) => {
    test('a Modality LUT gives DCMTK’s picture', async () => {
      const elements = buildLutElement('ModalityLUTSequence', (index) => index ** 2 / 10);
      writeRampFile({ WindowCenter: 30_000, WindowWidth: 40_000 }, elements, syntaxOption);

      expect(await measureGreyError('--use-window')).toBeLessThanOrEqual(1);
    });

    test('a linear VOI LUT gives DCMTK’s picture', async () => {
      const elements = buildLutElement('VOILUTSequence', (index) => index * 82);
      writeRampFile({}, elements, syntaxOption);

      expect(await measureGreyError('--use-voi-lut')).toBeLessThanOrEqual(1);
    });
  },
);

test('a sigmoid window is within 16 grey levels of DCMTK’s picture', async () => {
  writeRampFile({ ...WINDOW, VOILUTFunction: 'SIGMOID' }, {}, '--write-xfer-little');

  expect(await measureGreyError('--use-window')).toBeLessThanOrEqual(16);
});
