import type { Activity, ActivityFigures } from '@tele/contract/admin';
import type { Language } from '@tele/contract/common';
import Papa from 'papaparse';

const FORMATS = {
  en: {
    delimiter: ',',
    breakdowns: { total: 'Total', type: 'Type', group: 'Group', day: 'Day', month: 'Month' },
    headers: [
      'Breakdown',
      'Name',
      'Requests',
      'Opened',
      'Answered',
      'Time to open: median (s)',
      'Time to open: 90th percentile (s)',
      'Time to answer: median (s)',
      'Time to answer: 90th percentile (s)',
    ],
  },
  fr: {
    // A French spreadsheet reads the comma as a decimal mark.
    delimiter: ';',
    breakdowns: { total: 'Total', type: 'Type', group: 'Équipe', day: 'Jour', month: 'Mois' },
    headers: [
      'Répartition',
      'Nom',
      'Demandes',
      'Ouvertes',
      'Avis rendus',
      'Délai d’ouverture : médiane (s)',
      'Délai d’ouverture : 90e centile (s)',
      'Délai de réponse : médiane (s)',
      'Délai de réponse : 90e centile (s)',
    ],
  },
} satisfies Record<Language, object>;

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

export function formatActivityCsv(activity: Activity, language: Language): string {
  const { delimiter, breakdowns, headers } = FORMATS[language];
  const rows = [
    [breakdowns.total, '', ...listFigureCells(activity.total)],
    ...activity.byType.map((row) => [breakdowns.type, row.type, ...listFigureCells(row)]),
    ...activity.byGroup.map((row) => [breakdowns.group, row.groupName, ...listFigureCells(row)]),
    ...activity.byInterval.map(({ startDate, requestCount }) => [
      breakdowns[activity.intervalUnit],
      startDate,
      requestCount,
    ]),
  ];
  const csv = Papa.unparse(
    { fields: headers, data: rows },
    { delimiter, escapeFormulae: true, quotes: (cell) => typeof cell === 'string' },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function listFigureCells(figures: ActivityFigures): (number | undefined)[] {
  const { requestCount, openedCount, answeredCount, timeToOpen, timeToAnswer } = figures;
  const delayCells = [timeToOpen, timeToAnswer].flatMap((delay) => [
    delay?.medianSeconds,
    delay?.p90Seconds,
  ]);
  return [requestCount, openedCount, answeredCount, ...delayCells];
}
