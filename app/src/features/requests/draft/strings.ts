import { defineStrings } from '../../../i18n/strings';

export const draftStrings = defineStrings({
  en: {
    clinicalDetails: 'Clinical details',
    noGroup: 'No group of the region takes this type of request. Choose another type.',
    showAllGroups: 'Show other specialties',
    saveDraft: 'Save draft',
    discardDraft: 'Discard draft',
    discardTitle: 'Discard this draft?',
    notSent: 'Not sent.',
  },
  fr: {
    clinicalDetails: 'Informations cliniques',
    noGroup: 'Aucune équipe de la région ne reçoit ce type de demande. Choisissez un autre type.',
    showAllGroups: 'Voir les autres spécialités',
    saveDraft: 'Garder en brouillon',
    discardDraft: 'Supprimer le brouillon',
    discardTitle: 'Supprimer ce brouillon ?',
    notSent: 'Demande non envoyée.',
  },
});
