import { setPlatform, turboModules } from '../../../__tests__/nativeModules';
import { flushPromises } from '../../../dev/fakes/VirtualClock';
import { createNativeFeedback } from './nativeFeedback';

const TONES = ['start', 'stop', 'confirm', 'warning', 'alarm'];
const audio = turboModules.ReactNativeAudio;

test.each(['android', 'ios'])('plays every bundled tone on %s', async os => {
  setPlatform(os);
  const feedback = createNativeFeedback();
  TONES.forEach(tone => feedback.playTone(tone));
  await flushPromises();
  expect(audio.playSample.mock.calls.map(([, name]) => name)).toEqual(TONES);
});

test('loads a tone again after a failed load', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  audio.loadSample.mockRejectedValueOnce(new Error('Operation failed'));
  const feedback = createNativeFeedback();
  feedback.playTone('alarm');
  await flushPromises();
  feedback.playTone('alarm');
  await flushPromises();
  expect(audio.playSample).toHaveBeenCalledTimes(1);
});

test.each([
  ['error', true],
  ['selection', false],
])(
  'vibrates for %s with ignoreAndroidSystemSettings %s',
  (haptic, ignoreAndroidSystemSettings) => {
    createNativeFeedback().vibrate(haptic);
    expect(
      turboModules.RNHapticFeedback.trigger.mock.lastCall[1],
    ).toMatchObject({ ignoreAndroidSystemSettings });
  },
);
