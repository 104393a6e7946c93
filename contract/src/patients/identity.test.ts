import { findIdentityMismatches, formatPatientInitials, isFutureBirthDate } from './identity';

const patient = {
  lastName: 'Lebœuf-Durand',
  firstName: 'Marie-Hélène',
  birthDate: '1950-01-01',
  sex: 'F',
  localId: 'A12',
};

test.each([
  { lastName: 'LEBOEUF DURAND' },
  { lastName: 'Le Boeuf Durand' },
  { firstName: 'MARIE HELENE' },
  { firstName: 'Marie-Hélène Jeanne' },
  { localId: null },
])('%o is the same identity', (difference) => {
  expect(findIdentityMismatches(patient, { ...patient, ...difference })).toEqual([]);
});

test.each([
  { lastName: 'Lebœuf' },
  { firstName: 'Marie' },
  { firstName: 'Jeanne Marie-Hélène' },
  { firstName: '' },
  { birthDate: '1950-01-02' },
  { sex: 'U' },
  { localId: 'A13' },
])('%o is a mismatch', (difference) => {
  expect(findIdentityMismatches(patient, { ...patient, ...difference })).toEqual(
    Object.keys(difference),
  );
});

test('names in a non-Latin script are compared, not erased', () => {
  expect(
    findIdentityMismatches({ ...patient, lastName: '山田' }, { ...patient, lastName: '田中' }),
  ).toEqual(['lastName']);
});

test.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
])('at 00:30 on 9 January in Paris, birth date %s is in the future: %s', (birthDate, expected) => {
  expect(isFutureBirthDate(birthDate, new Date('2027-01-08T23:30:00Z'))).toBe(expected);
});

test('a list shows initials and the birth year', () => {
  expect(formatPatientInitials(patient)).toBe('M. L. 1950');
});
