import path from 'node:path';
import { readSheet } from 'read-excel-file/node';
import { ENTITY_URI_PREFIX, type CodeEntry } from '../../app/src/features/diagnoses/code-list';

/** Reads the stem codes from WHO's English and French SimpleTabulation workbooks in `directory`. */
export async function readRelease(directory: string): Promise<CodeEntry[]> {
  const englishRows = await readColumns(directory, 'en', ['Code', 'Title', 'Linearization URI']);
  const frenchRows = await readColumns(directory, 'fr', ['Code', 'Title']);
  const frenchTitleByCode = new Map(frenchRows.map(([code, title]) => [code, title]));
  return (
    englishRows
      .map(([code = '', title, uri = '']): CodeEntry => [
        code,
        uri.replace(ENTITY_URI_PREFIX, ''),
        removeDepthDashes(title),
        removeDepthDashes(frenchTitleByCode.get(code)),
      ])
      // Chapters and blocks have no code. Chapter X only qualifies another code.
      .filter(([code]) => code !== '' && !code.startsWith('X'))
  );
}

async function readColumns(
  directory: string,
  language: string,
  columnNames: string[],
): Promise<string[][]> {
  const filePath = path.join(directory, `SimpleTabulation-ICD-11-MMS-${language}.xlsx`);
  // Codes such as 1E90 are text even where a spreadsheet has stored them as numbers.
  const sheet = await readSheet(filePath, { parseNumber: String });
  const rows = sheet.map((row) => row.map((cell) => (typeof cell === 'string' ? cell : '')));
  const findColumnIndexes = (row: string[] = []): number[] =>
    columnNames.map((name) => row.findIndex((cell) => cell.toLowerCase() === name.toLowerCase()));

  const headerIndex = rows.findIndex((row) => !findColumnIndexes(row).includes(-1));
  if (headerIndex === -1) {
    throw new Error(`${filePath} has no header row with the columns ${columnNames.join(', ')}`);
  }
  const columnIndexes = findColumnIndexes(rows[headerIndex]);
  return rows.slice(headerIndex + 1).map((row) => columnIndexes.map((index) => row[index] ?? ''));
}

function removeDepthDashes(title = ''): string {
  return title.replace(/^(-(\s+|$))+/, '');
}
