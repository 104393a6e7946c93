import { DiagnosisIndex } from '../../app/src/features/diagnoses/diagnosis-index';
import { buildCodeList, readCoreEntries } from '../../scripts/icd11/code-list';
import { EXPECTED_FIRST_RESULTS } from '../diagnoses/expected-results';

let release;
let index;

beforeAll(async () => {
  if (!process.env.ICD11_RELEASE)
    throw new Error("ICD11_RELEASE must name the directory of WHO's workbooks");
  release = await buildCodeList(process.env.ICD11_RELEASE);
  index = await DiagnosisIndex.build(release);
});

test('the core list agrees with the release on every code, URI and title', async () => {
  const entriesByCode = new Map(release.entries.map((entry) => [entry[0], entry]));
  const coreEntries = await readCoreEntries();

  expect(coreEntries).toEqual(coreEntries.map(([code]) => entriesByCode.get(code)));
});

test.each(EXPECTED_FIRST_RESULTS)('in the full release, "%s" gives %s first', (query, code) => {
  expect(index.search(query, 'en', 8)[0]?.code).toBe(code);
});

test('"stroke" lists heat stroke, after cerebral ischaemic stroke', () => {
  const codes = index.search('stroke', 'en', 100).map(({ code }) => code);

  expect(codes.filter((code) => ['8B11', 'NF01.0'].includes(code))).toEqual(['8B11', 'NF01.0']);
});
