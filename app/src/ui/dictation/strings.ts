import { defineStrings } from '../../i18n/strings';

export const dictationStrings = defineStrings({
  en: {
    start: 'Dictate',
    stop: 'Stop dictation',
    statuses: {
      preparing: 'Preparing dictation…',
      listening: 'Listening. Your voice stays on this device.',
      permissionDenied: 'To dictate, allow the microphone and speech recognition in the settings.',
      languageMissing: 'English dictation could not be installed on this device. Type instead.',
      failed: 'Dictation stopped. Check the microphone and try again.',
    },
  },
  fr: {
    start: 'Dicter',
    stop: 'Arrêter la dictée',
    statuses: {
      preparing: 'Préparation de la dictée…',
      listening: 'Dictée en cours. Votre voix reste sur cet appareil.',
      permissionDenied:
        'Pour dicter, autorisez le micro et la reconnaissance vocale dans les réglages.',
      languageMissing:
        'La dictée en français n’a pas pu être installée sur cet appareil. Utilisez le clavier.',
      failed: 'La dictée s’est arrêtée. Vérifiez le micro, puis réessayez.',
    },
  },
});
