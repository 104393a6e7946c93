import { defineStrings } from '../../../i18n/strings';

export const groupStrings = defineStrings({
  en: {
    title: 'Expert groups',
    summary: 'Members, backup group and phone',
    empty: 'No expert groups yet',
    emptyHelp: 'Requests are sent to a group. Create one for each team that gives opinions.',
    create: 'New group',
    edit: 'Edit group',
    name: 'Name',
    specialty: 'Specialty',
    phone: 'Phone',
    phoneHint: 'Offered to the sender when an alert cannot be delivered or nobody is on duty.',
    backup: 'Backup group',
    backupHint: 'Receives the stroke alerts that nobody in this group takes.',
    noBackup: 'None',
    noBackupWarning:
      'This team has no backup group, so an alert that nobody takes goes no further.',
    members: 'Members',
    noMembers: 'No members',
    noMembersHelp: 'Nobody receives the requests sent to this group.',
    addMembers: 'Add members',
    addMember: (name: string) => `Add ${name}`,
    member: 'Member',
    removeMember: (name: string) => `Remove ${name}`,
    remove: 'Remove from group',
    removeHelp:
      'This person loses access to the group’s requests at once, and no longer receives its alerts.',
    deletion: {
      label: 'Delete group',
      help: 'Only a group that has no requests and is no other group’s backup can be deleted.',
    },
  },
  fr: {
    title: 'Équipes d’experts',
    summary: 'Membres, équipe de secours et téléphone',
    empty: 'Aucune équipe d’experts',
    emptyHelp:
      'Les demandes sont adressées à une équipe. Créez chacune de celles qui rendent des avis.',
    create: 'Nouvelle équipe',
    edit: 'Modifier l’équipe',
    name: 'Nom',
    specialty: 'Spécialité',
    phone: 'Téléphone',
    phoneHint:
      'Proposé au demandeur si une alerte n’est pas transmise ou si personne n’est de garde.',
    backup: 'Équipe de secours',
    backupHint: 'Reçoit les alertes AVC que personne ne prend dans cette équipe.',
    noBackup: 'Aucune',
    noBackupWarning: 'Sans équipe de secours, une alerte que personne ne prend n’est pas relayée.',
    members: 'Membres',
    noMembers: 'Aucun membre',
    noMembersHelp: 'Personne ne reçoit les demandes adressées à cette équipe.',
    addMembers: 'Ajouter des membres',
    addMember: (name) => `Ajouter ${name}`,
    member: 'Membre',
    removeMember: (name) => `Retirer ${name}`,
    remove: 'Retirer de l’équipe',
    removeHelp:
      'Cette personne perd aussitôt l’accès aux demandes de l’équipe et ne reçoit plus ses alertes.',
    deletion: {
      label: 'Supprimer l’équipe',
      help: 'Seule une équipe sans demandes, et qui n’est le secours d’aucune autre, peut être supprimée.',
    },
  },
});
