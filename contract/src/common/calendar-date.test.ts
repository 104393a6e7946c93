import fc from 'fast-check';
import { parseTypedDate, parseTypedTime } from './calendar-date';

const NOW = new Date('2027-01-08T12:00:00Z');

test.each([
  '14/03/1950',
  '14-3-1950',
  ' 14.03.1950 ',
  '14 03 1950',
  '14031950',
  '140350',
  '14/03/50',
  '1950-03-14',
  '19500314',
  '14 March 1950',
  '14th Mar 1950',
  '14 MARS 1950',
  '14mar1950',
  'March 14, 1950',
])('"%s" is 14 March 1950', (text) => {
  expect(parseTypedDate(text, NOW)).toEqual({ date: '1950-03-14' });
});

test.each([
  ['1er août 1950', '1950-08-01'],
  ['3 févr. 2001', '2001-02-03'],
  ['01/02/1950', '1950-02-01'],
  ['20120304', '2012-03-04'],
  ['19081225', '1908-12-25'],
  ['20121999', '1999-12-20'],
  ['29/02/2000', '2000-02-29'],
])('"%s" is %s', (text, date) => {
  expect(parseTypedDate(text, NOW)).toEqual({ date });
});

test.each([
  ['', 'required'],
  ['29/02/1950', 'invalidDate'],
  ['03/14/1950', 'invalidDate'],
  ['14/03/195', 'invalidDate'],
  ['14/03/1050', 'invalidDate'],
  ['14 jui 1950', 'invalidDate'],
  ['14/03/20', 'ambiguousYear'],
])('"%s" gives the error %s', (text, error) => {
  expect(parseTypedDate(text, NOW)).toEqual({ error });
});

test('every date reads back from each numeric spelling', () => {
  const dates = fc.date({ min: new Date('1900-01-01'), max: NOW, noInvalidDate: true });
  const property = fc.property(dates, (instant) => {
    const date = instant.toISOString().slice(0, 10);
    const [year, month, day] = date.split('-');
    for (const text of [date, `${day}/${month}/${year}`, day + month + year, year + month + day]) {
      expect(parseTypedDate(text, NOW)).toEqual({ date });
    }
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any text gives either a real date or an error', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[0-9/. a-z-]{0,12}$/));
  const property = fc.property(texts, (text) => {
    const { date, error } = parseTypedDate(text, NOW);
    return error !== undefined || new Date(date).toISOString().startsWith(date);
  });

  expect(fc.check(property, { seed: 2, numRuns: 2000 }).counterexample).toBeNull();
});

test.each([
  ['14:05', 14, 5],
  ['14h05', 14, 5],
  ['1405', 14, 5],
  ['905', 9, 5],
  ['14 h', 14, 0],
  ['2:05 PM', 14, 5],
  ['12:30 am', 0, 30],
])('the time "%s" is %i:%i', (text, hours, minutes) => {
  expect(parseTypedTime(text)).toEqual({ hours, minutes });
});

test.each(['', '24:00', '12:60', '13 pm', '14:5'])('"%s" is not a time', (text) => {
  expect(parseTypedTime(text)).toBeUndefined();
});
