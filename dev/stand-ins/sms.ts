import type { SmsSender } from '../../server/src/platform/sms/sms-sender';
import type { StandIn, StandInOptions } from './stand-in';

export function startSmsStandIn({
  inbox,
}: StandInOptions): Promise<StandIn<{ smsSender: SmsSender }>> {
  const smsSender: SmsSender = {
    sendSms: (sms) => Promise.resolve(inbox.addMessage({ channel: 'sms', ...sms })),
  };
  return Promise.resolve({ services: { smsSender }, stop: () => Promise.resolve() });
}
