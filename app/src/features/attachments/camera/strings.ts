import { defineStrings } from '../../../i18n/strings';

export const cameraStrings = defineStrings({
  en: {
    takePhoto: 'Take photo',
    switchTo: { front: 'Switch to the front camera', back: 'Switch to the rear camera' },
    turnTorchOn: 'Turn the torch on',
    turnTorchOff: 'Turn the torch off',
    prompts: {
      overview: 'Overview: show the whole body region.',
      midRange: 'Mid-range: show the lesion and the skin around it.',
      closeUp: 'Close-up: fill the frame, with a ruler for scale.',
    },
    skip: 'Skip',
    photoCount: (count: number, limit: number) => `${count} of ${limit} saved`,
    limitReached: (limit: number) => `The limit of ${limit} photos is reached.`,
    captureFailed: 'The photo could not be taken. Try again.',
    review: 'Check the photo',
    confirmQuestion: (name: string) => `Is it sharp, and is this ${name}?`,
    retake: 'Retake',
    confirm: 'Yes, use photo',
    notSaved:
      'This photo is NOT saved: the storage of this device is full. Free some space, then try again.',
    leaveTitle: 'Discard this photo?',
    failureTitles: { denied: 'Camera access is off', unavailable: 'The camera is unavailable' },
    failureHelp: {
      denied:
        'The camera is needed to add photos to the patient’s file. They never go to your gallery. Allow it in the settings.',
      unavailable: 'No camera was found, or another app is using it.',
    },
    openSettings: 'Open settings',
    browserSettingsSteps:
      'Select the icon at the left of the address bar, allow Camera for this site, then select Retry.',
  },
  fr: {
    takePhoto: 'Prendre la photo',
    switchTo: { front: 'Passer à la caméra avant', back: 'Passer à la caméra arrière' },
    turnTorchOn: 'Allumer la torche',
    turnTorchOff: 'Éteindre la torche',
    prompts: {
      overview: 'Vue large : montrez toute la région du corps.',
      midRange: 'Mi-distance : montrez la lésion et la peau voisine.',
      closeUp: 'Gros plan : cadrez serré, avec une règle pour l’échelle.',
    },
    skip: 'Passer',
    photoCount: (count, limit) => `${count} sur ${limit}`,
    limitReached: (limit) => `La limite de ${limit} photos est atteinte.`,
    captureFailed: 'La photo n’a pas pu être prise. Réessayez.',
    review: 'Vérifier la photo',
    confirmQuestion: (name) => `Est-elle nette, et s’agit-il bien de ${name} ?`,
    retake: 'Reprendre',
    confirm: 'Oui, la garder',
    notSaved:
      'Cette photo n’est PAS enregistrée : le stockage de l’appareil est plein. Libérez de l’espace, puis réessayez.',
    leaveTitle: 'Supprimer cette photo ?',
    failureTitles: {
      denied: 'L’accès à l’appareil photo est désactivé',
      unavailable: 'L’appareil photo est indisponible',
    },
    failureHelp: {
      denied:
        'Il sert à ajouter des photos au dossier du patient. Elles ne vont jamais dans votre galerie. Autorisez-le dans les réglages.',
      unavailable: 'Aucune caméra n’a été trouvée, ou une autre application l’utilise.',
    },
    openSettings: 'Ouvrir les réglages',
    browserSettingsSteps:
      'Sélectionnez l’icône à gauche de la barre d’adresse, autorisez la caméra pour ce site, puis Réessayer.',
  },
});
