import { seriesRecordType } from '@tele/contract/archive';
import { getFeedTable, getHistoryTable } from '../../sync/tables';

export const seriesTable = getFeedTable(seriesRecordType);

/** The series of finished requests, which a snapshot leaves out. */
export const seriesHistoryTable = getHistoryTable(seriesRecordType);
