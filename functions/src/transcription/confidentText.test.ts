import { formatConfidentText } from './confidentText';

function buildPhrase(phrase, costPerS = 0.3) {
  return phrase.split(' ').map((text, index) => ({
    text,
    continuesPhrase: index > 0,
    durationS: 0.5,
    cost: 0.5 * costPerS,
  }));
}

const UNKNOWN = { text: null, continuesPhrase: false, durationS: 0.5, cost: 0 };

test('writes each utterance as a sentence', () => {
  const utterances = [
    buildPhrase('deep pothole'),
    buildPhrase('and i put cones'),
  ];
  expect(formatConfidentText(utterances)).toBe(
    'Deep pothole. And I put cones.',
  );
});

test('marks a stretch of unknown speech with one ellipsis', () => {
  const words = [
    ...buildPhrase('this is'),
    UNKNOWN,
    UNKNOWN,
    ...buildPhrase('urgent'),
  ];
  expect(formatConfidentText([words])).toBe('This is … urgent.');
});

test('keeps a long phrase at a cost that rules out a single word', () => {
  const words = [
    ...buildPhrase('near the bus stop', 0.5),
    ...buildPhrase('tunnel', 0.5),
  ];
  expect(formatConfidentText([words])).toBe('Near the bus stop …');
});

test('drops an utterance that is mostly unknown speech', () => {
  const words = [...buildPhrase('cold tunnel'), UNKNOWN, UNKNOWN, UNKNOWN];
  expect(formatConfidentText([words])).toBe('');
});

test('is empty without a confident word', () => {
  expect(
    formatConfidentText([[UNKNOWN], [], buildPhrase('cold tunnel', 0.9)]),
  ).toBe('');
});
