import { MAX_CALL_PARTICIPANTS } from '@tele/contract/calls';
import { defineStrings } from '../../i18n/strings';

export const callStrings = defineStrings({
  en: {
    call: 'Call',
    room: 'Call participants',
    startVideo: 'Start video',
    ongoing: 'A call is under way',
    joinCall: 'Join call',
    voiceCall: 'Voice call',
    videoCall: 'Video call',
    incoming: { voice: 'Incoming voice call', video: 'Incoming video call' },
    endsCurrentCall: 'Accepting ends your current call.',
    unlockToAnswer: 'Incoming call. Unlock to answer.',
    accept: 'Accept',
    acceptVoice: 'Voice only',
    decline: 'Decline',
    mute: 'Mute',
    unmute: 'Unmute',
    startCamera: 'Start camera',
    stopCamera: 'Stop camera',
    switchCamera: 'Switch camera',
    hangUp: 'Hang up',
    shrink: 'Shrink the call',
    expand: 'Expand the call',
    move: 'Move the call to the next corner',
    showCase: 'Show case',
    close: 'Close',
    statuses: {
      connecting: 'Connecting…',
      ringing: 'Calling…',
      reconnecting: 'Reconnecting…',
      ended: 'Call ended',
    },
    tileLabels: {
      self: 'You',
      muted: 'Muted',
      connecting: 'Connecting…',
      weakLink: 'Weak connection',
    },
    cameraFailures: {
      denied: 'The others cannot see you. Allow the camera in the settings.',
      unavailable: 'The others cannot see you. The camera is missing or in use.',
    },
    endings: {
      missed: { title: 'No answer', description: 'They will see your missed call.' },
      declined: { title: 'Call declined', description: 'Try again later, or write instead.' },
      unavailable: {
        title: 'Call unavailable',
        description: 'The call could not be set up. Check the connection and try again.',
      },
      full: {
        title: 'This call is full',
        description: `It already has ${MAX_CALL_PARTICIPANTS} people. You can join when one leaves.`,
      },
      connectionLost: {
        title: 'Connection lost',
        description: 'The call could not reconnect. Check the connection and try again.',
      },
      microphoneDenied: {
        title: 'Microphone not allowed',
        description:
          'A call needs the microphone. Allow it in the settings of this device or browser, then try again.',
      },
      microphoneUnavailable: {
        title: 'No microphone',
        description: 'Connect a microphone, or close the app that is using it, then try again.',
      },
    },
  },
  fr: {
    call: 'Appel',
    room: 'Participants à l’appel',
    startVideo: 'Appel vidéo',
    ongoing: 'Appel en cours',
    joinCall: 'Rejoindre l’appel',
    voiceCall: 'Appel vocal',
    videoCall: 'Appel vidéo',
    incoming: { voice: 'Appel vocal entrant', video: 'Appel vidéo entrant' },
    endsCurrentCall: 'Répondre met fin à votre appel en cours.',
    unlockToAnswer: 'Appel entrant. Déverrouillez pour répondre.',
    accept: 'Répondre',
    acceptVoice: 'Sans vidéo',
    decline: 'Refuser',
    mute: 'Couper le micro',
    unmute: 'Activer le micro',
    startCamera: 'Activer la caméra',
    stopCamera: 'Couper la caméra',
    switchCamera: 'Changer de caméra',
    hangUp: 'Raccrocher',
    shrink: 'Réduire l’appel',
    expand: 'Agrandir l’appel',
    move: 'Déplacer l’appel vers le coin suivant',
    showCase: 'Dossier',
    close: 'Fermer',
    statuses: {
      connecting: 'Connexion…',
      ringing: 'Appel en cours…',
      reconnecting: 'Reconnexion…',
      ended: 'Appel terminé',
    },
    tileLabels: {
      self: 'Vous',
      muted: 'Micro coupé',
      connecting: 'Connexion…',
      weakLink: 'Connexion faible',
    },
    cameraFailures: {
      denied: 'Les autres ne vous voient pas. Autorisez la caméra dans les réglages.',
      unavailable: 'Les autres ne vous voient pas. La caméra est absente ou déjà utilisée.',
    },
    endings: {
      missed: { title: 'Pas de réponse', description: 'Votre appel manqué sera signalé.' },
      declined: { title: 'Appel refusé', description: 'Réessayez plus tard, ou écrivez.' },
      unavailable: {
        title: 'Appel indisponible',
        description: 'L’appel n’a pas pu être établi. Vérifiez la connexion, puis réessayez.',
      },
      full: {
        title: 'Cet appel est complet',
        description: `Il compte déjà ${MAX_CALL_PARTICIPANTS} personnes. Vous pourrez le rejoindre au départ de l’une d’elles.`,
      },
      connectionLost: {
        title: 'Connexion perdue',
        description: 'L’appel n’a pas pu reprendre. Vérifiez la connexion, puis réessayez.',
      },
      microphoneDenied: {
        title: 'Micro non autorisé',
        description:
          'Un appel nécessite le micro. Autorisez-le dans les réglages de l’appareil ou du navigateur, puis réessayez.',
      },
      microphoneUnavailable: {
        title: 'Aucun micro',
        description: 'Branchez un micro, ou fermez l’application qui l’utilise, puis réessayez.',
      },
    },
  },
});
