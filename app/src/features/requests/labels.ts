import { DATE_FORMATS } from '../../i18n/dates';
import { defineStrings } from '../../i18n/strings';

type Details = Record<string, string>;

export const requestErrorLabels = defineStrings({
  en: {
    alreadyTaken: ({ expertName }: Details) => `${expertName} has already taken this case.`,
    invalidTransition: 'The case has moved on in the meantime, so this is no longer possible.',
    duplicateRequest: 'This request had already arrived. Open it and use Add info for any change.',
    duplicateReply: 'This reply had already arrived.',
    tooManyChanges: 'This request is full. Send a new one.',
    nihssOutOfRange: 'NIHSS must be a whole number from 0 to 42.',
    invalidTime: 'Enter a time such as 14:05.',
    invalidDuration: 'Enter a number, such as 3.',
  },
  fr: {
    alreadyTaken: ({ expertName }) => `${expertName} a déjà pris ce dossier en charge.`,
    invalidTransition: 'Le dossier a évolué entre-temps : cette action n’est plus possible.',
    duplicateRequest: 'Cette demande était déjà arrivée. Ouvrez-la pour la compléter.',
    duplicateReply: 'Cette réponse était déjà arrivée.',
    tooManyChanges: 'Cette demande est pleine. Envoyez-en une nouvelle.',
    nihssOutOfRange: 'Le NIHSS est un nombre entier de 0 à 42.',
    invalidTime: 'Saisissez une heure, par exemple 14h05.',
    invalidDuration: 'Saisissez un nombre, par exemple 3.',
  },
});

export const requestTimelineLabels = defineStrings({
  en: {
    'request.created': ({ groupName }: Details) => `Created and sent to ${groupName}`,
    'request.opened': 'Opened',
    'request.taken': 'Case taken',
    'request.takenOver': ({ expertName }: Details) => `Taken over from ${expertName}`,
    'request.redirected': ({ groupName, reason }: Details) =>
      `Redirected to ${groupName}${reason ? `: ${reason}` : ''}`,
    'request.patientCorrected': ({ previousName, previousBirthDate }: Details) =>
      `Identity corrected (was ${previousName}, ${previousBirthDate && DATE_FORMATS.en.formatDate(previousBirthDate)})`,
    'request.patientIdAdded': 'Patient ID added',
    'request.closed': 'Request closed',
    'request.cancelled': 'Request cancelled',
    'question.asked': 'Question asked',
    'info.added': 'Information added',
    'opinion.given': 'Opinion given',
  },
  fr: {
    'request.created': ({ groupName }) => `Demande créée et envoyée à ${groupName}`,
    'request.opened': 'Dossier ouvert',
    'request.taken': 'Dossier pris en charge',
    'request.takenOver': ({ expertName }) => `Dossier repris à la suite de ${expertName}`,
    'request.redirected': ({ groupName, reason }) =>
      `Demande réorientée vers ${groupName}${reason ? ` : ${reason}` : ''}`,
    'request.patientCorrected': ({ previousName, previousBirthDate }) =>
      `Identité corrigée (auparavant ${previousName}, ${previousBirthDate && DATE_FORMATS.fr.formatDate(previousBirthDate)})`,
    'request.patientIdAdded': 'Identifiant du patient ajouté',
    'request.closed': 'Demande clôturée',
    'request.cancelled': 'Demande annulée',
    'question.asked': 'Question posée',
    'info.added': 'Complément ajouté',
    'opinion.given': 'Avis rendu',
  },
});

export const requestCommandLabels = defineStrings({
  en: {
    createRequest: 'New request',
    takeRequest: 'Taking the case',
    addReply: 'Reply',
    redirectRequest: 'Redirection',
    closeRequest: 'Closing the request',
    cancelRequest: 'Cancellation',
  },
  fr: {
    createRequest: 'Nouvelle demande',
    takeRequest: 'Prise en charge',
    addReply: 'Réponse',
    redirectRequest: 'Réorientation',
    closeRequest: 'Clôture',
    cancelRequest: 'Annulation',
  },
});
