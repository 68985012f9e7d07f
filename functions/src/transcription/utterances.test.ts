import { splitIntoUtterances } from './utterances';

/** Joins tones, each given as [durationMs, amplitude]. */
function buildSamples(parts) {
  return Float32Array.from(
    parts.flatMap(([durationMs, amplitude]) =>
      Array.from(
        { length: 16 * durationMs },
        (_, index) => amplitude * Math.sin(index / 2),
      ),
    ),
  );
}

const SPEECH = [500, 0.3];
const PAUSE = [1000, 0.01];

test.each([
  ['silence', 0, [[1000, 0]]],
  ['a steady loud noise', 0, [[1000, 0.3]]],
  ['a click', 0, [PAUSE, [40, 0.9]]],
  ['speech with a short pause', 1, [SPEECH, [400, 0.01], SPEECH]],
  ['speech with a long pause', 2, [SPEECH, PAUSE, SPEECH]],
])('%s has %d utterances', (_, expectedCount, parts) => {
  expect(splitIntoUtterances(buildSamples(parts))).toHaveLength(expectedCount);
});
