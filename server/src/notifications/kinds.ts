import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, type Language } from '@tele/contract/common';
import type { NotificationCategory, NotificationKind } from '@tele/contract/notifications';
import type { PushMessage } from '../platform/push/services';

interface KindPolicy {
  channel: PushMessage['channel'];
  /** How long the push is worth delivering. */
  lifetimeMs: number;
  /** Without it, the kind cannot be muted. */
  category?: NotificationCategory;
}

const URGENT_POLICY: KindPolicy = {
  channel: 'urgent',
  lifetimeMs: 10 * MINUTE_MS,
  category: 'urgentRequests',
};

export const KIND_POLICIES: Record<NotificationKind, KindPolicy> = {
  urgentRequest: URGENT_POLICY,
  urgentRepeat: URGENT_POLICY,
  urgentReminder: URGENT_POLICY,
  test: { channel: 'urgent', lifetimeMs: MINUTE_MS },
  call: { channel: 'call', lifetimeMs: 45 * SECOND_MS, category: 'calls' },
  request: { channel: 'routine', lifetimeMs: DAY_MS, category: 'requests' },
  reply: { channel: 'routine', lifetimeMs: DAY_MS, category: 'replies' },
  message: { channel: 'routine', lifetimeMs: DAY_MS, category: 'messages' },
  nobodyOnDuty: { channel: 'routine', lifetimeMs: HOUR_MS },
};

/** The texts take no parameter, so no patient data can reach a push or an SMS. */
export const KIND_TEXTS: Record<
  Language,
  Record<NotificationKind, { title: string; body: string }>
> = {
  en: {
    urgentRequest: { title: 'URGENT request', body: 'Open the app to take the case.' },
    urgentRepeat: {
      title: 'URGENT request still not taken',
      body: 'Open the app to take the case.',
    },
    urgentReminder: { title: 'URGENT request still unanswered', body: 'Open the app to reply.' },
    test: { title: 'Test alert', body: 'An urgent request would reach you like this.' },
    call: { title: 'Incoming call', body: 'Open the app to answer.' },
    request: { title: 'New request', body: 'Your group is asked for an opinion.' },
    reply: { title: 'News on a request', body: 'A reply or further information has arrived.' },
    message: { title: 'New message', body: 'Open the app to read it.' },
    nobodyOnDuty: { title: 'Your duty has ended', body: 'Nobody is on duty in your group now.' },
  },
  fr: {
    urgentRequest: { title: 'Demande URGENTE', body: 'Un dossier attend votre prise en charge.' },
    urgentRepeat: {
      title: 'Demande URGENTE toujours en attente',
      body: 'Un dossier attend votre prise en charge.',
    },
    urgentReminder: {
      title: 'Demande URGENTE toujours sans réponse',
      body: 'Le demandeur attend votre avis.',
    },
    test: { title: 'Alerte de test', body: 'Une demande urgente vous parviendrait ainsi.' },
    call: { title: 'Appel entrant', body: 'Ouvrez l’application pour répondre.' },
    request: { title: 'Nouvelle demande', body: 'Votre équipe est sollicitée pour un avis.' },
    reply: {
      title: 'Du nouveau sur une demande',
      body: 'Une réponse ou un complément est arrivé.',
    },
    message: { title: 'Nouveau message', body: 'Ouvrez l’application pour le lire.' },
    nobodyOnDuty: {
      title: 'Votre garde est terminée',
      body: 'Plus personne n’est de garde dans votre équipe.',
    },
  },
};
