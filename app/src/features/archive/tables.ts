import { seriesRecordType, type SeriesRecord } from '@tele/contract/archive';
import { defineMemoryTable, getFeedTable } from '../../sync/tables';

export const seriesTable = getFeedTable(seriesRecordType);

/** The series of finished requests, which a snapshot leaves out. */
export const seriesHistoryTable = defineMemoryTable<SeriesRecord>('seriesHistory');
