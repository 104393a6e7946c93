import { ApiError } from '@tele/contract/api';
import { SIGN_IN_CODE_LIFETIME_MS } from '@tele/contract/auth';
import { MINUTE_MS, type Language } from '@tele/contract/common';
import type { ServerContext } from '../platform/context';

export interface CodeRecipient {
  email: string;
  phone: string | null;
  codeChannel: 'mail' | 'sms';
}

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const MESSAGES: Record<Language, { subject: string; formatText: (code: string) => string }> = {
  en: {
    subject: 'Your Tele-expertise sign-in code',
    formatText: (code) =>
      `${code} is your Tele-expertise sign-in code. It is valid for ${LIFETIME_MINUTES} minutes. Do not share it.`,
  },
  fr: {
    subject: 'Votre code de connexion Télé-expertise',
    formatText: (code) =>
      `${code} est votre code de connexion Télé-expertise. Il est valable ${LIFETIME_MINUTES} minutes. Ne le communiquez pas.`,
  },
};

/** Sends `code` by the recipient's channel, or by mail when SMS fails. Returns the channel used. */
export async function deliverCode(
  { mailer, smsSender, logger }: ServerContext,
  recipient: CodeRecipient,
  code: string,
  language: Language,
): Promise<'mail' | 'sms'> {
  const { subject, formatText } = MESSAGES[language];
  const text = formatText(code);
  if (recipient.codeChannel === 'sms' && recipient.phone && smsSender) {
    try {
      await smsSender.sendSms({ to: recipient.phone, text });
      return 'sms';
    } catch (err) {
      logger.error({ err }, 'SMS delivery of a sign-in code failed');
    }
  }
  try {
    await mailer.sendMail({ to: recipient.email, subject, text });
    return 'mail';
  } catch (err) {
    logger.error({ err }, 'mail delivery of a sign-in code failed');
    throw new ApiError(503, 'codeNotDelivered', 'The sign-in code could not be sent');
  }
}
