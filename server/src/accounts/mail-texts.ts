import type { PasswordLinkPurpose } from '@tele/contract/accounts';
import type { Language } from '@tele/contract/common';
import type { MailContent } from '../platform/mail/mailer';

type LinkMailFormatter = (link: { identifier: string; url: string }) => MailContent;

export const PASSWORD_LINK_MAILS: Record<
  Language,
  Record<PasswordLinkPurpose, LinkMailFormatter>
> = {
  en: {
    invitation: ({ identifier, url }) => ({
      subject: 'Your Tele-expertise account',
      text: `An account has been created for you on the regional Tele-expertise platform.\n\nYour identifier: ${identifier}\n\nChoose your password within 7 days:\n${url}`,
    }),
    reset: ({ identifier, url }) => ({
      subject: 'Reset your Tele-expertise password',
      text: `Your identifier: ${identifier}\n\nChoose a new password within an hour:\n${url}\n\nIf you did not ask for this, ignore this message. Your password stays the same.`,
    }),
  },
  fr: {
    invitation: ({ identifier, url }) => ({
      subject: 'Votre compte Télé-expertise',
      text: `Un compte a été créé pour vous sur la plateforme régionale de Télé-expertise.\n\nVotre identifiant : ${identifier}\n\nChoisissez votre mot de passe sous 7 jours :\n${url}`,
    }),
    reset: ({ identifier, url }) => ({
      subject: 'Réinitialisez votre mot de passe Télé-expertise',
      text: `Votre identifiant : ${identifier}\n\nChoisissez un nouveau mot de passe d’ici une heure :\n${url}\n\nSi vous n’avez rien demandé, ignorez ce message. Votre mot de passe reste inchangé.`,
    }),
  },
};
