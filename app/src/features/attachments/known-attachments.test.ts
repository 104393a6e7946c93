import { mergeRequestAttachments } from './known-attachments';

function buildRecord(id, requestId) {
  return { id, requestId, kind: 'photo', capturedAt: '2027-01-01T08:00:00Z' };
}

test('a request has its own attachments and no other', () => {
  const records = [buildRecord('a', 'request'), buildRecord('b', 'other'), buildRecord('c', null)];

  expect(mergeRequestAttachments('request', records, [], [])).toMatchObject([{ id: 'a' }]);
});

test('a stored photo that is selected for a request keeps its record', () => {
  const record = buildRecord('a', null);
  const selections = [{ requestId: 'request', attachment: record }];

  expect(mergeRequestAttachments('request', [record], [], selections)).toMatchObject([
    { id: 'a', isSelected: true, record },
  ]);
});
