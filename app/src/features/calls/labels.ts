import { formatTimerDuration } from '../../i18n/duration';
import { defineStrings } from '../../i18n/strings';

type Details = Record<string, string>;

export const callTimelineLabels = defineStrings({
  en: {
    'call.started': 'Video call started',
    'call.joined': 'Joined the call',
    'call.declined': 'Declined the call',
    'call.left': ({ reason }: Details): string =>
      reason === 'connectionLost' ? 'Left the call: connection lost' : 'Left the call',
    'call.ended': ({ outcome, durationMs }: Details): string =>
      outcome === 'finished'
        ? `Video call ended after ${formatTimerDuration(Number(durationMs))}`
        : 'Missed video call',
  },
  fr: {
    'call.started': 'Appel vidéo lancé',
    'call.joined': 'A rejoint l’appel',
    'call.declined': 'A refusé l’appel',
    'call.left': ({ reason }) =>
      reason === 'connectionLost' ? 'A quitté l’appel : connexion perdue' : 'A quitté l’appel',
    'call.ended': ({ outcome, durationMs }) =>
      outcome === 'finished'
        ? `Appel vidéo terminé après ${formatTimerDuration(Number(durationMs))}`
        : 'Appel vidéo manqué',
  },
});
