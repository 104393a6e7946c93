import { filterSummaries, normalizePatientSearch, sortSummaries } from './request-summary';

function buildSummary(id, overrides = {}) {
  const patient = {
    lastName: 'Lebœuf',
    firstName: 'Hélène',
    birthDate: '1950-03-14',
    localId: 'T-0412',
  };
  return {
    id,
    mailbox: 'sent',
    type: 'generic',
    status: 'sent',
    isUrgent: false,
    patient,
    createdAt: '2027-01-01',
    updatedAt: '2027-01-05',
    ...overrides,
  };
}

function listIds(summaries) {
  return summaries.map((summary) => summary.id);
}

test('sent requests are urgent first, then open, then finished', () => {
  const summaries = [
    buildSummary('closed', { status: 'closed', isUrgent: true, updatedAt: '2027-01-08' }),
    buildSummary('older'),
    buildSummary('newer', { updatedAt: '2027-01-06' }),
    buildSummary('urgent', { isUrgent: true, updatedAt: '2027-01-02' }),
  ];

  expect(listIds(sortSummaries(summaries))).toEqual(['urgent', 'newer', 'older', 'closed']);
});

test('received requests that await an opinion are urgent first, then oldest first', () => {
  const summaries = [
    buildSummary('answered', { status: 'answered', createdAt: '2026-12-01' }),
    buildSummary('newer', { createdAt: '2027-01-03', updatedAt: '2027-01-07' }),
    buildSummary('older', { createdAt: '2027-01-02' }),
    buildSummary('urgent', { isUrgent: true, createdAt: '2027-01-04' }),
  ].map((summary) => ({ ...summary, mailbox: 'received' }));

  expect(listIds(sortSummaries(summaries))).toEqual(['urgent', 'older', 'newer', 'answered']);
});

test.each(['leboeuf', 'HELENE leb', '14/03/1950', '1950', 't-0412'])(
  'the search "%s" finds the patient',
  (text) => {
    const otherPatient = {
      lastName: 'Roux',
      firstName: 'Jean',
      birthDate: '1961-07-21',
      localId: null,
    };
    const summaries = [buildSummary('match'), buildSummary('other', { patient: otherPatient })];
    const search = normalizePatientSearch(text, new Date('2027-01-08'));

    expect(
      listIds(filterSummaries(summaries, { mailbox: 'sent', status: 'all', type: 'all', search })),
    ).toEqual(['match']);
  },
);

test('the status and type filters combine', () => {
  const summaries = [
    buildSummary('match', { type: 'derm' }),
    buildSummary('generic'),
    buildSummary('closed', { type: 'derm', status: 'closed' }),
  ];

  expect(
    listIds(
      filterSummaries(summaries, { mailbox: 'sent', status: 'sent', type: 'derm', search: '' }),
    ),
  ).toEqual(['match']);
});
