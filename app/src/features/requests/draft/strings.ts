import { defineStrings } from '../../../i18n/strings';

export const draftStrings = defineStrings({
  en: {
    clinicalDetails: 'Clinical details',
    noGroup: 'No group of the region takes this type of request. Choose another type.',
    showAllGroups: 'Show other specialties',
    changeGroup: 'Change',
    backupWillBeAlerted: 'The alert will also go to the backup group.',
    offDutyWillBeAlerted: 'The alert will go to members who are off duty.',
    saveDraft: 'Save draft',
    discardDraft: 'Discard draft',
    discardTitle: 'Discard this draft?',
    notSent: 'Not sent.',
  },
  fr: {
    clinicalDetails: 'Informations cliniques',
    noGroup: 'Aucune équipe de la région ne reçoit ce type de demande. Choisissez un autre type.',
    showAllGroups: 'Voir les autres spécialités',
    changeGroup: 'Changer',
    backupWillBeAlerted: 'L’alerte ira aussi à l’équipe de recours.',
    offDutyWillBeAlerted: 'L’alerte ira à des membres qui ne sont pas de garde.',
    saveDraft: 'Garder en brouillon',
    discardDraft: 'Supprimer le brouillon',
    discardTitle: 'Supprimer ce brouillon ?',
    notSent: 'Demande non envoyée.',
  },
});
