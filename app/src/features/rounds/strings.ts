import { defineStrings } from '../../i18n/strings';

export const roundStrings = defineStrings({
  en: {
    title: 'Round mode',
    empty: 'No patient in this round',
    emptyHelp:
      'Photograph each patient at the bedside, even offline, and write the requests later. Unused items are erased after 72 hours.',
    firstPatient: 'Start a round',
    nextPatient: 'Next patient',
    takePhotos: 'Take photos',
    note: 'Note',
    createRequest: 'Create request',
    photoCount: (count: number) => `${count} ${count === 1 ? 'photo' : 'photos'}`,
    timeLeft: (duration: string) => `${duration} left`,
    erasedIn: (duration: string) => `Erased in ${duration}`,
    expiryWarning: (count: number) =>
      `${count} unused round ${count === 1 ? 'item' : 'items'} will be erased within 12 hours.`,
    show: 'Show',
    discardItem: 'Discard item',
    discardTitle: 'Discard this item and its photos?',
    leaveTitle: 'Discard this patient’s details?',
    roundImages: 'Round images',
    noImages: 'The round has no unused photo of this patient.',
    otherPatients: 'Photos taken under another name, birth date or sex cannot be attached.',
    attachCount: (count: number) => `Attach (${count})`,
  },
  fr: {
    title: 'Tournée',
    empty: 'Aucun patient dans cette tournée',
    emptyHelp:
      'Photographiez chaque patient au chevet, même hors ligne, et rédigez les demandes plus tard. Les fiches inutilisées sont effacées après 72 heures.',
    firstPatient: 'Commencer une tournée',
    nextPatient: 'Patient suivant',
    takePhotos: 'Prendre des photos',
    note: 'Note',
    createRequest: 'Créer la demande',
    photoCount: (count) => `${count} ${count <= 1 ? 'photo' : 'photos'}`,
    timeLeft: (duration) => `Encore ${duration}`,
    erasedIn: (duration) => `Effacée dans ${duration}`,
    expiryWarning: (count) =>
      count === 1
        ? '1 fiche de tournée inutilisée sera effacée d’ici 12 heures.'
        : `${count} fiches de tournée inutilisées seront effacées d’ici 12 heures.`,
    show: 'Voir',
    discardItem: 'Supprimer la fiche',
    discardTitle: 'Supprimer cette fiche et ses photos ?',
    leaveTitle: 'Abandonner la saisie de ce patient ?',
    roundImages: 'Images de tournée',
    noImages: 'La tournée ne contient aucune photo inutilisée de ce patient.',
    otherPatients:
      'Les photos prises sous un autre nom, une autre date de naissance ou un autre sexe ne peuvent pas être jointes.',
    attachCount: (count) => `Joindre (${count})`,
  },
});

export const roundErrorLabels = defineStrings({
  en: { tooManyRoundItems: 'The round is full. Discard some of its items.' },
  fr: { tooManyRoundItems: 'La tournée est pleine. Supprimez des fiches.' },
});

export const roundCommandLabels = defineStrings({
  en: { saveRoundItem: 'Round item' },
  fr: { saveRoundItem: 'Fiche de tournée' },
});
