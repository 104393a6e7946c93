import { useEffect, useEffectEvent, useState } from 'react';
import { useAsyncAction, type AsyncAction } from '../../runtime/use-async-action';
import type { CodeList } from './code-list';
import { DiagnosisIndex } from './diagnosis-index';

let sharedIndex: DiagnosisIndex | undefined;

async function loadIndex(): Promise<DiagnosisIndex> {
  const module = await import('./icd11.generated.json');
  sharedIndex ??= await DiagnosisIndex.build(module.default as CodeList);
  return sharedIndex;
}

/** Builds the index when a form first needs it, which keeps it off the start-up path. */
export function useDiagnosisIndex(): {
  index: DiagnosisIndex | undefined;
  loading: AsyncAction<[]>;
} {
  const [index, setIndex] = useState(sharedIndex);
  const loading = useAsyncAction(async () => setIndex(await loadIndex()));
  const startLoading = useEffectEvent(() => loading.run());
  useEffect(() => startLoading(), []);
  return { index, loading };
}
