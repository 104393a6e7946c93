import { listAvailableActions } from './permissions';
import { getNextStatus, storedStatusSchema } from './state-machine';

test.each([
  ['sent', 'open', 'received'],
  ['received', 'ask', 'inProgress'],
  ['received', 'answer', 'answered'],
  ['received', 'addInfo', 'received'],
  ['inProgress', 'answer', 'answered'],
  ['inProgress', 'redirect', 'sent'],
  ['answered', 'ask', 'answered'],
  ['answered', 'close', 'closed'],
])('%s, then %s, gives %s', (status, action, expected) => {
  expect(getNextStatus(status, action)).toBe(expected);
});

test('cancel is allowed only from sent and received', () => {
  const statuses = storedStatusSchema.options.filter((status) => getNextStatus(status, 'cancel'));

  expect(statuses).toEqual(['sent', 'received']);
});

test.each(['closed', 'cancelled'])('a %s request allows no action', (status) => {
  expect([
    ...listAvailableActions('expert', status),
    ...listAvailableActions('requester', status),
  ]).toEqual([]);
});
