import { MAX_KEYS_PER_PORTAL, MAX_PORTAL_COUNT } from '@tele/contract/portal';
import { defineStrings } from '../../i18n/strings';

export const portalStrings = defineStrings({
  en: {
    title: 'Portal credentials',
    summary: 'Keys of the systems that file requests',
    empty: 'No portal yet',
    emptyHelp:
      'A portal is an outside system that files requests for professionals and reads the answers.',
    newPortal: 'New portal',
    name: 'Name',
    rename: (name: string) => `Rename ${name}`,
    noKey: 'No key: this portal has no access.',
    key: (suffix: string) => `Key ending in ${suffix}`,
    created: (time: string) => `Created ${time}`,
    lastUsed: (time: string) => `Last used ${time}`,
    neverUsed: 'Never used',
    copyKey: 'Copy this key now and pass it on by a secure channel. It cannot be shown again.',
    creation: {
      label: 'Create a key',
      help: 'Whoever holds the new key can file requests in the name of any clinician, and read every request that this portal has filed.',
    },
    revocation: {
      label: 'Revoke',
      help: 'The key stops working at once. The portal’s requests stay, and another of its keys can read them.',
    },
  },
  fr: {
    title: 'Accès des portails',
    summary: 'Clés des systèmes qui déposent des demandes',
    empty: 'Aucun portail',
    emptyHelp:
      'Un portail est un système externe qui dépose des demandes pour des professionnels et lit les réponses.',
    newPortal: 'Nouveau portail',
    name: 'Nom',
    rename: (name) => `Renommer ${name}`,
    noKey: 'Aucune clé : ce portail n’a pas d’accès.',
    key: (suffix) => `Clé finissant par ${suffix}`,
    created: (time) => `Créée le ${time}`,
    lastUsed: (time) => `Dernier usage le ${time}`,
    neverUsed: 'Jamais utilisée',
    copyKey:
      'Copiez cette clé maintenant et transmettez-la par un canal sûr. Elle ne pourra plus être affichée.',
    creation: {
      label: 'Créer une clé',
      help: 'Le détenteur de la nouvelle clé pourra déposer des demandes au nom de tout soignant, et lire toutes celles que ce portail a déposées.',
    },
    revocation: {
      label: 'Révoquer',
      help: 'La clé cesse aussitôt de fonctionner. Les demandes du portail sont conservées, et une autre de ses clés peut les lire.',
    },
  },
});

export const portalErrorLabels = defineStrings({
  en: {
    tooManyPortals: `A region can have ${MAX_PORTAL_COUNT} portals.`,
    tooManyPortalKeys: `A portal can have ${MAX_KEYS_PER_PORTAL} keys. Revoke one first.`,
  },
  fr: {
    tooManyPortals: `Une région peut avoir ${MAX_PORTAL_COUNT} portails.`,
    tooManyPortalKeys: `Un portail peut avoir ${MAX_KEYS_PER_PORTAL} clés. Révoquez-en une d’abord.`,
  },
});
