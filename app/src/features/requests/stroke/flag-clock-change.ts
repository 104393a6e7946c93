import { measureClockError } from '@tele/contract/common';
import type { RequestContent } from '@tele/contract/requests';
import type { ServerClock } from '../../../sync/server-clock';
import type { OnsetFormValues } from './onset-form';

/** Covers the time from choosing the onset until Send. The server covers the time after it. */
export function flagClockChange(
  request: RequestContent,
  { onsetTimestamp }: OnsetFormValues,
  serverClock: ServerClock,
): RequestContent {
  if (!request.stroke || !onsetTimestamp) return request;
  const earlierEstimate = serverClock.extrapolateTimestamp(onsetTimestamp);
  if (measureClockError(earlierEstimate, serverClock.getEstimate()) === undefined) return request;
  return { ...request, stroke: { ...request.stroke, wasClockChanged: true } };
}
