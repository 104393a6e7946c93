import { defineStrings } from '../../../i18n/strings';

export const activityStrings = defineStrings({
  en: {
    title: 'Activity',
    summary: 'Requests, and times to open and to answer',
    period: 'Period',
    periods: {
      last7Days: '7 days',
      last30Days: '30 days',
      lastMonth: 'Last month',
      thisYear: 'This year',
      lastYear: 'Last year',
    },
    empty: 'No requests in this period',
    emptyHelp: 'Choose a longer period.',
    exportCsv: 'Export CSV',
    requests: 'Requests',
    opened: 'Opened',
    answered: 'Answered',
    requestsPer: { day: 'Requests per day', month: 'Requests per month' },
    breakdowns: { type: 'By type', group: 'By group' },
    delays: { timeToOpen: 'Time to open', timeToAnswer: 'Time to answer' },
    delayHelp: {
      timeToOpen:
        'From sending until an expert first opens the request. Unopened requests are left out.',
      timeToAnswer:
        'From sending until the first opinion. Requests without an opinion are left out.',
    },
    allRequests: 'All requests',
    median: 'Median',
    p90: '90th percentile',
    dayUnit: 'd',
  },
  fr: {
    title: 'Activité',
    summary: 'Demandes, délais d’ouverture et de réponse',
    period: 'Période',
    periods: {
      last7Days: '7 jours',
      last30Days: '30 jours',
      lastMonth: 'Mois dernier',
      thisYear: 'Cette année',
      lastYear: 'Année dernière',
    },
    empty: 'Aucune demande sur cette période',
    emptyHelp: 'Choisissez une période plus longue.',
    exportCsv: 'Exporter en CSV',
    requests: 'Demandes',
    opened: 'Ouvertes',
    answered: 'Avis rendus',
    requestsPer: { day: 'Demandes par jour', month: 'Demandes par mois' },
    breakdowns: { type: 'Par type', group: 'Par équipe' },
    delays: { timeToOpen: 'Délai d’ouverture', timeToAnswer: 'Délai de réponse' },
    delayHelp: {
      timeToOpen:
        'De l’envoi à la première ouverture par un expert. Les demandes non ouvertes sont exclues.',
      timeToAnswer: 'De l’envoi au premier avis. Les demandes sans avis sont exclues.',
    },
    allRequests: 'Toutes les demandes',
    median: 'Médiane',
    p90: '90e centile',
    dayUnit: 'j',
  },
});
