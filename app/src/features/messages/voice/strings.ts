import { defineStrings } from '../../../i18n/strings';

export const voiceStrings = defineStrings({
  en: {
    record: 'Record a voice note',
    recording: 'Recording',
    stop: 'Stop',
    play: 'Play',
    pause: 'Pause',
    progress: 'Playback position',
    send: 'Send the voice note',
    discard: 'Discard the voice note',
    discardTitle: 'Discard this voice note?',
    failures: {
      denied:
        'To record, allow this app to use the microphone in the settings of your phone or browser.',
      unavailable: 'Nothing was recorded. Check that a microphone is connected and not in use.',
      tooShort: 'Too short. Speak for at least a second.',
      notSaved: 'The voice note could not be saved on this device. Free some storage space.',
    },
  },
  fr: {
    record: 'Enregistrer un message vocal',
    recording: 'Enregistrement',
    stop: 'Arrêter',
    play: 'Écouter',
    pause: 'Pause',
    progress: 'Position de lecture',
    send: 'Envoyer le message vocal',
    discard: 'Supprimer le message vocal',
    discardTitle: 'Supprimer ce message vocal ?',
    failures: {
      denied:
        'Pour enregistrer, autorisez le microphone dans les réglages du téléphone ou du navigateur.',
      unavailable: 'Rien n’a été enregistré. Vérifiez qu’un microphone est branché et disponible.',
      tooShort: 'Trop court. Parlez au moins une seconde.',
      notSaved:
        'Le message vocal n’a pas pu être enregistré sur cet appareil. Libérez de l’espace.',
    },
  },
});
