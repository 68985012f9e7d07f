import { buildWav } from '../../../__tests__/support/testAudio';
import { decodeWav } from './decodeWav';

test.each([
  ['16', 2 ** 14],
  ['24', 2 ** 22],
])('scales %s-bit samples to the range -1 to 1', (bitDepth, halfScale) => {
  const samples = decodeWav(buildWav([halfScale, -halfScale], { bitDepth }));
  expect([...samples]).toEqual([0.5, -0.5]);
});

test('mixes stereo to mono', () => {
  expect([...decodeWav(buildWav([2 ** 14, 0], { channelCount: 2 }))]).toEqual([
    0.25,
  ]);
});

test.each([8000, 44_100])('resamples %d Hz to 16 kHz', sampleRateHz => {
  const tenthOfSecond = new Int16Array(sampleRateHz / 10).fill(2 ** 14);
  const samples = decodeWav(buildWav(tenthOfSecond, { sampleRateHz }));
  expect(samples).toHaveLength(1600);
  expect(samples[800]).toBeCloseTo(0.5);
});

test.each([
  ['not a WAV file', Buffer.from('ID3 an MP3 file')],
  ['data chunk is empty', buildWav([0, 0]).subarray(0, 44)],
  ['sample rate 96000 Hz', buildWav([0], { sampleRateHz: 96_000 })],
  ['channel count 3', buildWav([0, 0, 0], { channelCount: 3 })],
  ['with 32 bits per sample', buildWav([0], { bitDepth: '32f' })],
  [
    'duration 36.0 s exceeds the limit of 35 s',
    buildWav(new Int16Array(36 * 8000), { sampleRateHz: 8000 }),
  ],
])('refuses a file with "%s"', (message, file) => {
  expect(() => decodeWav(file)).toThrow(message);
});
