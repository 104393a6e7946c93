import type { Language } from '@tele/contract/common';
import type { UnitOfWork } from '../platform/context';
import { queueMail } from '../platform/mail/mail-queue';

const ENGLISH_NOTICES = {
  passwordChanged: {
    subject: 'Your Tele-expertise password has changed',
    text: 'The password of your account has just been changed.',
  },
  authenticatorEnrolled: {
    subject: 'An authenticator now protects your Tele-expertise account',
    text: 'Your sign-in codes now come from an authenticator app.',
  },
  authenticatorRemoved: {
    subject: 'The authenticator of your Tele-expertise account has been removed',
    text: 'Your sign-in codes are now sent to this address.',
  },
  addressRemoved: {
    subject: 'The address of your Tele-expertise account has changed',
    text: 'An administrator has changed the e-mail address of your account.',
  },
  addressAdded: {
    subject: 'Your Tele-expertise account now uses this address',
    text: 'An administrator has changed the e-mail address of your account. Your password stays the same. For your safety, it cannot be reset for 24 hours.',
  },
};

type SecurityNotice = keyof typeof ENGLISH_NOTICES;

const NOTICES: Record<Language, typeof ENGLISH_NOTICES> = {
  en: ENGLISH_NOTICES,
  fr: {
    passwordChanged: {
      subject: 'Votre mot de passe Télé-expertise a changé',
      text: 'Le mot de passe de votre compte vient d’être modifié.',
    },
    authenticatorEnrolled: {
      subject: 'Une application d’authentification protège votre compte Télé-expertise',
      text: 'Vos codes de connexion viennent désormais d’une application d’authentification.',
    },
    authenticatorRemoved: {
      subject: 'L’application d’authentification de votre compte Télé-expertise a été retirée',
      text: 'Vos codes de connexion sont désormais envoyés à cette adresse.',
    },
    addressRemoved: {
      subject: 'L’adresse de votre compte Télé-expertise a changé',
      text: 'Un administrateur a modifié l’adresse e-mail de votre compte.',
    },
    addressAdded: {
      subject: 'Votre compte Télé-expertise utilise désormais cette adresse',
      text: 'Un administrateur a modifié l’adresse e-mail de votre compte. Votre mot de passe reste inchangé. Par sécurité, il ne peut pas être réinitialisé pendant 24 heures.',
    },
  },
};

const WARNINGS: Record<Language, string> = {
  en: 'If you did not ask for this, tell your support team now.',
  fr: 'Si vous ne l’avez pas demandé, prévenez votre support sans attendre.',
};

/** Tells the owner of an account that a way of signing in to it has changed. */
export function queueSecurityNotice(
  work: UnitOfWork,
  { email, language }: { email: string; language: Language },
  notice: SecurityNotice,
): Promise<void> {
  const { subject, text } = NOTICES[language][notice];
  return queueMail(work, { to: email, subject, text: `${text}\n\n${WARNINGS[language]}` });
}
