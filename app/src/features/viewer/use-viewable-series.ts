import { sortBy } from 'es-toolkit/array';
import { useMemo } from 'react';
import { useSeriesRecords } from '../archive/use-series-records';

export interface ViewableSeries {
  attachmentId: string;
  requestId: string | null;
  title: string;
}

/** The series that are imported and still match their patient, in order of acquisition. */
export function useViewableSeries(): ViewableSeries[] {
  const records = useSeriesRecords();
  return useMemo(() => {
    const readyRecords = records.filter(({ state }) => state === 'ready');
    return sortBy(readyRecords, ['studyDate', 'studyTime', 'description', 'id']).map((record) => ({
      attachmentId: record.id,
      requestId: record.requestId,
      title: record.description || record.modality,
    }));
  }, [records]);
}
