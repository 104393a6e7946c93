import { useEffect } from 'react';
import { useIsOnScreen, useIsPreloaded } from '../../runtime/visibility';
import type { CaseData } from '../requests/case/use-case';
import { usePresentationDispatch } from './presentation';
import { useViewableSeries } from './use-viewable-series';

/** A case that the user only passes through loads nothing. */
const PREFETCH_DELAY_MS = 400;

/** Loads the viewer and the first slice out of sight, while the user reads the case. */
export function CasePrefetch({ request }: CaseData): null {
  const dispatch = usePresentationDispatch();
  const isOnScreen = useIsOnScreen();
  const isPreloaded = useIsPreloaded();
  const requestId = request.id;
  const attachmentId = useViewableSeries().find(
    (item) => item.requestId === requestId,
  )?.attachmentId;

  useEffect(() => {
    if (!isOnScreen || attachmentId === undefined) return undefined;
    const target = { requestId, attachmentId };
    const timer = setTimeout(() => dispatch({ type: 'prepare', target }), PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, isOnScreen, requestId, attachmentId]);

  useEffect(() => {
    if (isPreloaded) return undefined;
    return () => dispatch({ type: 'leaveCase', requestId });
  }, [dispatch, isPreloaded, requestId]);
  return null;
}
