import { alignWords, listWords } from './wordErrors';

test.each([
  ['Deep pothole here.', { errorCount: 0, matchCount: 3 }],
  ['deep manhole here', { errorCount: 1, matchCount: 2 }],
  ['… pothole here too', { errorCount: 2, matchCount: 2 }],
  ['', { errorCount: 3, matchCount: 0 }],
])('aligns "%s" with "deep pothole here"', (text, expected) => {
  expect(alignWords(['deep', 'pothole', 'here'], listWords(text))).toEqual(
    expected,
  );
});
