import { isUtf8 } from 'node:buffer';
import { MAX_STAFF_ROW_COUNT, type StaffColumn } from '@tele/contract/admin';
import { ApiError } from '@tele/contract/api';
import { maxBy } from 'es-toolkit/array';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { findColumn } from './vocabulary';

export interface StaffRow {
  rowNumber: number;
  /** Trimmed. An empty cell is absent. */
  cells: Partial<Record<StaffColumn, string>>;
  /** True when a cell lies beyond the last header, so that the others may be shifted. */
  hasExtraCells: boolean;
}

export interface StaffList {
  rows: StaffRow[];
  ignoredHeaders: string[];
}

interface Header {
  rowNumber: number;
  delimiter: string;
  titles: string[];
  columns: (StaffColumn | undefined)[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The header is looked for in this many characters at the start of the file. */
const HEADER_SEARCH_LENGTH = 16_384;
/** A spreadsheet can export all of its rows, empty ones included. */
const MAX_ROW_NUMBER = 2 ** 20;
const MAX_CELL_LENGTH = 4000;
const ENCODING_BY_BYTE_ORDER_MARK: Record<string, string> = { fffe: 'utf-16le', feff: 'utf-16be' };

export function readStaffList(file: Buffer): StaffList {
  const text = iconv.decode(file, getEncoding(file)).replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const ignoredHeaders = header.titles.filter((title, index) => title && !header.columns[index]);
  const rows = readRows(text, header);
  if (rows.length === 0) throw new ApiError(400, 'staffListEmpty', 'No row follows the header');
  return { rows, ignoredHeaders };
}

/** The three encodings in which spreadsheets save text. */
function getEncoding(file: Buffer): string {
  const markedEncoding = ENCODING_BY_BYTE_ORDER_MARK[file.toString('hex', 0, 2)];
  return markedEncoding ?? (isUtf8(file) ? 'utf-8' : 'windows-1252');
}

/** The header is the row that names the most columns, with whichever delimiter achieves that. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    return data.map((cells, index) => {
      const titles = cells.map((cell) => cell.trim());
      return { rowNumber: index + 1, delimiter, titles, columns: titles.map(findColumn) };
    });
  });
  const header = maxBy(candidates, ({ columns }) => new Set(columns.filter(Boolean)).size);
  if (!header?.columns.some(Boolean)) {
    throw new ApiError(400, 'staffHeaderMissing', 'The file is not CSV, or has no header row');
  }
  assertUsableColumns(header);
  return header;
}

function assertUsableColumns({ columns, titles }: Header): void {
  const nameColumn = columns.includes('lastName') ? 'lastName' : 'name';
  const requiredColumns: StaffColumn[] = [nameColumn, 'email', 'profession', 'establishment'];
  const missingColumns = requiredColumns.filter((column) => !columns.includes(column)).join(', ');
  if (missingColumns) {
    const message = `The header row lacks these columns: ${missingColumns}`;
    throw new ApiError(400, 'staffColumnMissing', message, { columns: missingColumns });
  }

  const repeatedColumn = columns.find((column, index) => column && columns.indexOf(column) < index);
  if (repeatedColumn) {
    const headers = titles.filter((_title, index) => columns[index] === repeatedColumn).join(', ');
    const message = `These headers all name the column "${repeatedColumn}": ${headers}`;
    throw new ApiError(400, 'staffColumnRepeated', message, { headers });
  }
}

function readRows(text: string, header: Header): StaffRow[] {
  const rows: StaffRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    step({ data: values, errors }) {
      rowNumber += 1;
      if (rowNumber > MAX_ROW_NUMBER) throw createTooManyRowsError();
      if (rowNumber <= header.rowNumber || values.every((value) => value.trim() === '')) return;
      if (errors.length > 0) {
        const message = `Row ${rowNumber} has an unbalanced quotation mark`;
        throw new ApiError(400, 'staffQuoteUnbalanced', message, { rowNumber: String(rowNumber) });
      }
      if (rows.length === MAX_STAFF_ROW_COUNT) throw createTooManyRowsError();
      rows.push(buildRow(rowNumber, values, header));
    },
  });
  return rows;
}

function buildRow(rowNumber: number, values: string[], { columns }: Header): StaffRow {
  const cells: StaffRow['cells'] = {};
  for (const [index, column] of columns.entries()) {
    const value = values[index]?.trim();
    if (!column || !value) continue;
    if (value.length > MAX_CELL_LENGTH) {
      const message = `Row ${rowNumber} has a cell of more than ${MAX_CELL_LENGTH} characters`;
      throw new ApiError(400, 'staffCellTooLong', message, { rowNumber: String(rowNumber) });
    }
    cells[column] = value;
  }
  const hasExtraCells = values.slice(columns.length).some((value) => value.trim() !== '');
  return { rowNumber, cells, hasExtraCells };
}

function createTooManyRowsError(): ApiError {
  const message = `The file has more than ${MAX_STAFF_ROW_COUNT} rows`;
  return new ApiError(400, 'staffListTooLong', message);
}
