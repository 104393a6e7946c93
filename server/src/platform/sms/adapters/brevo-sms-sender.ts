import type { SmsSender } from '../sms-sender';

export interface BrevoSettings {
  baseUrl: string;
  apiKey: string;
  /** The name that recipients see: at most 11 letters and digits. */
  senderName: string;
}

const REQUEST_TIMEOUT_MS = 8000;

/** Sends through Brevo's transactional SMS API. */
export function createBrevoSmsSender({ baseUrl, apiKey, senderName }: BrevoSettings): SmsSender {
  return {
    async sendSms({ to, text }) {
      const response = await fetch(`${baseUrl}/v3/transactionalSMS/send`, {
        method: 'POST',
        headers: { 'api-key': apiKey, 'content-type': 'application/json' },
        body: JSON.stringify({
          type: 'transactional',
          sender: senderName,
          recipient: to.replace('+', ''),
          content: text,
        }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.ok) return;
      // The logger keeps an error's code and drops its message.
      const code = `HTTP_${response.status}`;
      throw Object.assign(new Error(`Brevo refused the SMS with ${code}`), { code });
    },
  };
}
