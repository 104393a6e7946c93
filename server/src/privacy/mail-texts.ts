import type { Language } from '@tele/contract/common';
import type { TicketOutcome } from '@tele/contract/privacy';
import type { MailContent } from '../platform/mail/mailer';

/** In both languages, since the support address has no language setting. It names nobody. */
export function formatSupportMail(ticketNumber: number, publicUrl: string): MailContent {
  return {
    subject: `Ticket ${ticketNumber}: data deletion / suppression de données`,
    text: [
      'A user asks for their data to be deleted. An administrator resolves this in Admin > Tickets.',
      'Un utilisateur demande la suppression de ses données. Un administrateur la traite dans Admin > Tickets.',
      publicUrl,
    ].join('\n\n'),
  };
}

export const OUTCOME_MAILS: Record<Language, Record<TicketOutcome, MailContent>> = {
  en: {
    erased: {
      subject: 'Your Tele-expertise data has been deleted',
      text: 'Your account is closed, and your contact details, credentials and settings are deleted. Medical records, your exchanges with colleagues and the access log are kept with your name, as the law requires.',
    },
    dismissed: {
      subject: 'Your Tele-expertise deletion request is closed',
      text: 'An administrator has closed your request without deleting anything. Ask your support team for the reason. You can make a new request from your profile.',
    },
  },
  fr: {
    erased: {
      subject: 'Vos données Télé-expertise ont été supprimées',
      text: 'Votre compte est fermé, et vos coordonnées, identifiants et réglages sont supprimés. Les dossiers médicaux, vos échanges avec vos confrères et le journal des accès sont conservés avec votre nom, comme la loi l’exige.',
    },
    dismissed: {
      subject: 'Votre demande de suppression Télé-expertise est close',
      text: 'Un administrateur a clos votre demande sans rien supprimer. Votre support peut vous en donner le motif. Vous pouvez refaire une demande depuis votre profil.',
    },
  },
};
