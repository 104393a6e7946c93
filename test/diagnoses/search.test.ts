import { EXPANSION_BY_ABBREVIATION } from '../../app/src/features/diagnoses/abbreviations';
import { DiagnosisIndex } from '../../app/src/features/diagnoses/diagnosis-index';
import { buildCodeList } from '../../scripts/icd11/code-list';
import { EXPECTED_FIRST_RESULTS } from './expected-results';

let index: DiagnosisIndex;

beforeAll(async () => {
  index = await DiagnosisIndex.build(await buildCodeList(undefined));
});

test.each(EXPECTED_FIRST_RESULTS)('"%s" gives %s first', (query, code) => {
  expect(index.search(query, 'en', 8)[0]?.code).toBe(code);
});

test('a result has its code, its title in the chosen language and its URI', () => {
  expect(index.search('8B11', 'fr', 1)).toEqual([
    {
      code: '8B11',
      title: 'Infarctus cérébral',
      uri: 'http://id.who.int/icd/release/11/mms/636274910',
    },
  ]);
});

test('an empty French title falls back to English', async () => {
  const smallIndex = await DiagnosisIndex.build({
    isPartial: true,
    coreCodes: [],
    entries: [['1A00', '1', 'Cholera', '']],
  });

  expect(smallIndex.search('cholera', 'fr', 1)[0].title).toBe('Cholera');
});

test('every abbreviation finds a code', () => {
  const abbreviations = [...EXPANSION_BY_ABBREVIATION.keys()];

  expect(abbreviations.filter((query) => index.search(query, 'en', 1).length === 0)).toEqual([]);
});

test('the core list declares itself partial', () => {
  expect(index.isPartial).toBe(true);
});
