import { appendTranscript } from './appendTranscript';

test.each([
  ['', 'deep pothole', 'Deep pothole'],
  ['Deep pothole', 'in the bus bay', 'Deep pothole in the bus bay'],
  ['Urgent.', 'bring cones', 'Urgent. Bring cones'],
  ['Typed line\n', 'bring cones', 'Typed line\nBring cones'],
  ['Typed text ', ' ', 'Typed text '],
])('%j and the transcript %j give %j', (description, transcript, expected) => {
  expect(appendTranscript(description, transcript)).toBe(expected);
});
