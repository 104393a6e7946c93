import { reducePresentation, type PresentationEvent } from './presentation';

const target = { requestId: 'request', attachmentId: 'series' };
const otherTarget = { requestId: 'other request', attachmentId: 'other series' };

function applyEvents(...events: PresentationEvent[]) {
  return events.reduce(reducePresentation, undefined);
}

test('preparing another case does not replace the series on screen', () => {
  expect(applyEvents({ type: 'show', target }, { type: 'prepare', target: otherTarget })).toEqual({
    ...target,
    phase: 'shown',
  });
});

test('the page is kept when the user returns to its case', () => {
  expect(
    applyEvents({ type: 'show', target }, { type: 'hide' }, { type: 'prepare', target }),
  ).toEqual({ ...target, phase: 'hidden' });
});

test('the page is dropped when the user leaves its case', () => {
  expect(
    applyEvents({ type: 'prepare', target }, { type: 'leaveCase', requestId: 'request' }),
  ).toBeUndefined();
});

test('the page of a staged series is dropped when it is closed', () => {
  expect(
    applyEvents({ type: 'show', target: { ...target, requestId: null } }, { type: 'hide' }),
  ).toBeUndefined();
});
