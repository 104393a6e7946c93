import { defineStrings } from '../../i18n/strings';

export const restoreStrings = defineStrings({
  en: {
    title: 'The server has lost some recent work',
    help: 'It was restored from a backup, and no longer has the following. Send again what is still needed, or call your colleague.',
    review: 'Review',
    later: 'Later',
    acknowledge: 'I have dealt with this',
    messages: 'Messages',
    otherChange: 'Change to the case',
    actions: {
      'request.created': 'Request',
      'opinion.given': 'Opinion',
      'question.asked': 'Question',
      'info.added': 'Information',
    },
  },
  fr: {
    title: 'Le serveur a perdu des éléments récents',
    help: 'Il a été restauré depuis une sauvegarde et n’a plus les éléments suivants. Renvoyez ce qui reste utile ou appelez votre correspondant.',
    review: 'Voir',
    later: 'Plus tard',
    acknowledge: 'C’est traité',
    messages: 'Messages',
    otherChange: 'Modification du dossier',
    actions: {
      'request.created': 'Demande',
      'opinion.given': 'Avis',
      'question.asked': 'Question',
      'info.added': 'Complément',
    },
  },
});
