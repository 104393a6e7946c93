import { ApiError } from '@tele/contract/api';
import { SIGN_IN_CODE_LIFETIME_MS } from '@tele/contract/auth';
import { MINUTE_MS, type Language } from '@tele/contract/common';
import type { ServerContext } from '../platform/context';

export interface CodeRecipient {
  email: string;
  phone: string | null;
  /** `sms` from a password reset until the next sign-in. */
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

/**
 * Sends `code` by mail, or by SMS when mail fails, and returns the channel used. With `codeChannel`
 * "sms", mail is used only for a recipient to whom no SMS can be addressed.
 */
export async function deliverCode(
  { mailer, smsSender, logger }: ServerContext,
  { email, phone, codeChannel }: CodeRecipient,
  code: string,
  language: Language,
): Promise<'mail' | 'sms'> {
  const { subject, formatText } = MESSAGES[language];
  const text = formatText(code);
  const canSendSms = smsSender !== undefined && phone !== null;
  if (codeChannel === 'mail' || !canSendSms) {
    try {
      await mailer.sendMail({ to: email, subject, text });
      return 'mail';
    } catch (err) {
      logger.error({ err }, 'mail delivery of a sign-in code failed');
    }
  }
  if (canSendSms) {
    try {
      await smsSender.sendSms({ to: phone, text });
      return 'sms';
    } catch (err) {
      logger.error({ err }, 'SMS delivery of a sign-in code failed');
    }
  }
  throw new ApiError(503, 'codeNotDelivered', 'The sign-in code could not be sent');
}
