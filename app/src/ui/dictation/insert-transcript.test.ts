import { insertTranscript } from './insert-transcript';

test.each([
  ['[]', 'left arm', 'left arm'],
  ['Weak[]', 'left arm', 'Weak left arm'],
  ['Weak []since noon', 'left arm', 'Weak left arm since noon'],
  ['Weak [right leg].', 'left arm', 'Weak left arm.'],
  ['Douleur de l’[]', 'épaule', 'Douleur de l’épaule'],
  ['No fever[]', ', no rash', 'No fever, no rash'],
])('with the selection "%s", transcript "%s" gives "%s"', (markedText, transcript, expected) => {
  const selection = { start: markedText.indexOf('['), end: markedText.indexOf(']') - 1 };
  const text = markedText.replace(/[[\]]/g, '');

  expect(insertTranscript(text, selection, transcript).text).toBe(expected);
});

test('maxLength cuts the transcript and keeps the typed text', () => {
  expect(insertTranscript('ab cd', { start: 2, end: 2 }, '12345', 8).text).toBe('ab 12 cd');
});
