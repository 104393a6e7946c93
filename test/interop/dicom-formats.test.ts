import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { keyBy } from 'es-toolkit/array';
import type { PathReport } from '../../scripts/dicom-check/check-path';
import { transcodeInstance } from '../../server/src/archive/transcode/transcode-instance';
import { getDicomDataPath } from './support/dicom-data';

const expectedByFile = JSON.parse(readFileSync(getDicomDataPath('expected.json'), 'utf8'));
const cases = readdirSync(getDicomDataPath('formats')).map((file) => ({
  file,
  path: getDicomDataPath('formats', file),
  ...expectedByFile[file],
}));
const imageCases = cases.filter(({ image }) => image !== false);
const greyCases = cases.filter(({ mean }) => mean !== undefined);

let reportsByPath: Record<string, PathReport>;
beforeAll(() => {
  const args = ['run', '-s', 'dicom:check', '--', ...cases.map(({ path }) => path)];
  const lines = execFileSync('npm', args, { encoding: 'utf8' }).trim().split('\n');
  reportsByPath = keyBy(
    lines.map((line) => JSON.parse(line)),
    (report) => report.path,
  );
});

function findFirstFrame(path: string) {
  return reportsByPath[path].stacks.flat().find(({ frame }) => frame === 0);
}

test.each(imageCases)('$file has all its frames', ({ path, frames }) => {
  expect(reportsByPath[path].stacks.flat()).toHaveLength(frames);
});

test.each(greyCases.filter(({ lossy }) => !lossy))(
  '$file has the exact grey values',
  ({ path, min, max, mean }) => {
    expect(findFirstFrame(path)).toMatchObject({ min, max, mean });
  },
);

test.each(greyCases.filter(({ lossy }) => lossy))(
  '$file has its mean within 1',
  ({ path, mean }) => {
    expect(Math.abs(findFirstFrame(path).mean - mean)).toBeLessThanOrEqual(1);
  },
);

test.each(cases.filter(({ rgbMean }) => rgbMean))(
  '$file has each colour mean within 1.5',
  ({ path, rgbMean }) => {
    const errors = findFirstFrame(path).rgbMean.map((mean, index) =>
      Math.abs(mean - rgbMean[index]),
    );

    expect(Math.max(...errors)).toBeLessThanOrEqual(1.5);
  },
);

test.each(cases.filter(({ image }) => image === false))(
  '$file is refused with the reason',
  ({ file, path }) => {
    const refused = [{ file, reason: expect.stringContaining('Not an image') }];

    expect(reportsByPath[path]).toEqual({ path, stacks: [], refused });
  },
);

test.each([
  ['chrArab.dcm', 'قباني', 'لنزار'],
  ['chrFren.dcm', 'Buc', 'Jérôme'],
  ['chrGerm.dcm', 'Äneas', 'Rüdiger'],
  ['chrGreek.dcm', 'Διονυσιος', ''],
  ['chrH31.dcm', 'Yamada', 'Tarou'],
  ['chrHbrw.dcm', 'שרון', 'דבורה'],
  ['chrI2.dcm', 'Hong', 'Gildong'],
  ['chrRuss.dcm', 'Люкceмбypг', ''],
  ['chrX2.dcm', 'Wang', 'XiaoDong'],
])('the name in %s is read in its character set', async (file, lastName, firstName) => {
  const { header } = await transcodeInstance(readFileSync(getDicomDataPath('formats', file)));

  expect(header?.identity).toMatchObject({ lastName, firstName });
});
