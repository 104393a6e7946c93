import { seriesRecordType } from '@tele/contract/archive';
import { getFeedTable } from '../../sync/tables';

export const seriesTable = getFeedTable(seriesRecordType);
