import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** A new record keeps one id while its form is open, so a repeated save creates no duplicate. */
export function useRecordId(record: { id: string } | undefined): string {
  const [id] = useState(() => record?.id ?? generateUuid());
  return id;
}
