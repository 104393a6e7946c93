import type { NotificationPayload } from '@tele/contract/notifications';
import { createTapBuffer } from './notifications';

test('the tap that starts the app is reported once, to the first listener', () => {
  const { reportTap, subscribeToTaps } = createTapBuffer();
  const payload: NotificationPayload = { kind: 'urgentRequest', subjectId: 'request' };
  const reportedPayloads: NotificationPayload[] = [];
  reportTap(payload);

  const unsubscribe = subscribeToTaps((reported) => reportedPayloads.push(reported));
  unsubscribe();
  subscribeToTaps((reported) => reportedPayloads.push(reported));

  expect(reportedPayloads).toEqual([payload]);
});
