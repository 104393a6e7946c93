import { MAX_STAFF_ROW_COUNT } from '@tele/contract/admin';
import iconv from 'iconv-lite';
import { readStaffList } from './read-staff-list';

const HEADER = 'Name,Email,Profession,Establishment';
const ROW = 'Hélène Lebœuf,helene@region.example,Médecin,Hôpital d’Ouest';
const FILE = `${HEADER}\n${ROW}\n`;
const EXPECTED_CELLS = {
  name: 'Hélène Lebœuf',
  email: 'helene@region.example',
  profession: 'Médecin',
  establishment: 'Hôpital d’Ouest',
};

function readContent(content: string | Buffer) {
  return readStaffList(Buffer.from(content));
}

test.each([
  ['semicolons', FILE.replaceAll(',', ';')],
  ['tabs', FILE.replaceAll(',', '\t')],
  ['Windows-1252', iconv.encode(FILE, 'windows-1252')],
  ['UTF-16', iconv.encode(FILE, 'utf-16')],
  ['a byte order mark', `\uFEFF${FILE}`],
  ['mixed line endings', `${HEADER}\r\n${ROW}\n\r`],
  ['French headers in any case', `NOM COMPLET,e-Mail *,métier,ETABLISSEMENT\n${ROW}`],
  ['empty rows', `\n${HEADER}\n,,,\n\n${ROW}\n , ,,\n`],
  ['title rows', `sep=;\nStaff, by establishment\n;;;\n${FILE.replaceAll(',', ';')}`],
  ['padded cells', FILE.replaceAll(',', '\u00A0, ')],
  ['quoted cells', FILE.replace(/[^,\n]+/g, '"$&"')],
  ['trailing delimiters', `${HEADER}\n${ROW},,\n`],
])('reads a file with %s', (_description, content) => {
  expect(readContent(content).rows).toMatchObject([
    { cells: EXPECTED_CELLS, hasExtraCells: false },
  ]);
});

test('numbers rows as a spreadsheet does', () => {
  const { rows } = readContent(`Title\n\n${HEADER},Notes\n${ROW},"two\nlines"\n\n${ROW}`);

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test('lists the headers that it ignores', () => {
  expect(readContent(`${HEADER},RPPS,\n${ROW},1,`).ignoredHeaders).toEqual(['RPPS']);
});

test.each([
  ['has no header row', ''],
  ['No row follows the header', HEADER],
  ['is not CSV', 'PK\u0003\u0004\u0000\u0000'],
  ['lacks these columns: profession, establishment', 'Name;Email\n'],
  ['all name the column "email": Email, Courriel', `${HEADER},Courriel\n`],
  ['Row 3 has an unbalanced quotation mark', `${FILE}"${ROW}\n${ROW}`],
  ['has more than 20000 rows', HEADER + '\nx'.repeat(MAX_STAFF_ROW_COUNT + 1)],
  ['Row 2 has a cell of more than 4000 characters', `${HEADER}\n${'x'.repeat(4001)}`],
])('refuses a file with the message "%s"', (message, content) => {
  expect(() => readContent(content)).toThrow(message);
});
