import { defineStrings } from '../../../i18n/strings';

export const incomingStrings = defineStrings({
  en: {
    title: 'Urgent request',
    take: 'Take the case',
    open: 'Open',
    notNow: 'Not now',
    silence: 'Silence',
    clickForSound: 'Click anywhere, so that this browser can sound alerts.',
    offline: 'Offline. Alerts may not reach this device.',
    openToSee: 'Open the app to see it.',
    unlockToSee: 'Urgent request. Unlock to see it.',
    stillUnanswered: 'You took this case, and the requester is still waiting for your reply.',
    othersWaiting: (count: number) => `Other urgent requests waiting: ${count}`,
  },
  fr: {
    title: 'Demande urgente',
    take: 'Prendre en charge',
    open: 'Ouvrir',
    notNow: 'Pas maintenant',
    silence: 'Couper le son',
    clickForSound: 'Cliquez n’importe où pour que ce navigateur puisse sonner les alertes.',
    offline: 'Hors ligne. Les alertes risquent de ne pas arriver sur cet appareil.',
    openToSee: 'Ouvrez l’application pour la consulter.',
    unlockToSee: 'Demande urgente. Déverrouillez pour la consulter.',
    stillUnanswered: 'Vous avez pris ce dossier, et le demandeur attend toujours votre réponse.',
    othersWaiting: (count) => `Autres demandes urgentes en attente : ${count}`,
  },
});
