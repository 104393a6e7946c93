export interface CaughtMessage {
  channel: 'mail' | 'sms' | 'push';
  to: string;
  subject?: string;
  text: string;
  at: string;
}

/** What the mail, SMS and push stand-ins have received, oldest first. */
export class Inbox {
  readonly messages: CaughtMessage[] = [];

  addMessage(message: Omit<CaughtMessage, 'at'>): void {
    this.messages.push({ ...message, at: new Date().toISOString() });
  }
}

/** Returns the last sign-in code that was sent to `recipient`. */
export function findSignInCode(messages: CaughtMessage[], recipient: string): string {
  const message = messages
    .filter(({ to, text }) => to === recipient && /^\d{6} /.test(text))
    .at(-1);
  if (!message) throw new Error(`No sign-in code was sent to ${recipient}`);
  return message.text.slice(0, 6);
}
