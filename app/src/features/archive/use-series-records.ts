import type { SeriesRecord } from '@tele/contract/archive';
import { unionBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useRows } from '../../sync/hooks';
import { seriesHistoryTable, seriesTable } from './tables';

export function useSeriesRecords(): SeriesRecord[] {
  const records = useRows(seriesTable);
  const historyRecords = useRows(seriesHistoryTable);
  return useMemo(() => unionBy(records, historyRecords, ({ id }) => id), [records, historyRecords]);
}
