import { formatAuditDetails } from './format-details';

test.each([
  [{ role: 'clinician' }, ['Soignant']],
  [{ cause: 'invalidCode' }, ['Code incorrect']],
  [{ cause: 'unknownCause' }, ['unknownCause']],
  [{ changedFields: 'displayName, establishmentId' }, ['Nom, Établissement']],
  [{ ticketNumber: '12' }, ['Ticket 12']],
  [{ groupName: 'Stroke unit' }, ['Stroke unit']],
  [
    { previousBirthDate: '1950-01-01', previousName: 'MARTIN Anne' },
    ['auparavant MARTIN Anne', 'date 1950-01-01'],
  ],
])('%j reads %j in French', (details, expected) => {
  expect(formatAuditDetails(details, 'fr', (iso) => `date ${iso}`)).toEqual(expected);
});
