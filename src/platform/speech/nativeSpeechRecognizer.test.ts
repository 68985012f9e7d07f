import {
  emitNativeEvent,
  setPlatform,
  turboModules,
} from '../../../__tests__/nativeModules';
import { flushPromises, VirtualClock } from '../../../dev/fakes/VirtualClock';
import Voice from '@react-native-voice/voice';
import { createNativeSpeechRecognizer } from './nativeSpeechRecognizer';

afterEach(() => Voice.destroy());

async function startRecognizer(os) {
  setPlatform(os);
  const clock = new VirtualClock();
  const recognizer = createNativeSpeechRecognizer(clock);
  const events = [];
  const handlers = {
    onText: text => events.push(text),
    onEnd: () => events.push('<end>'),
    onError: () => events.push('<error>'),
  };
  await recognizer.start('en-GB', handlers);
  return { clock, recognizer, events, handlers };
}

test('ends an Android utterance after the final result, not at the end of speech', async () => {
  const { events } = await startRecognizer('android');
  emitNativeEvent('onSpeechPartialResults', { value: ['deep'] });
  emitNativeEvent('onSpeechEnd');
  emitNativeEvent('onSpeechResults', { value: ['deep hole'] });
  expect(events).toEqual(['deep', 'deep hole', '<end>']);
});

test('keeps an iOS utterance open across results', async () => {
  const { events } = await startRecognizer('ios');
  emitNativeEvent('onSpeechResults', { value: ['deep'] });
  emitNativeEvent('onSpeechResults', { value: ['deep hole'] });
  emitNativeEvent('onSpeechEnd');
  expect(events).toEqual(['deep', 'deep hole', '<end>']);
});

test('ignores an empty partial result', async () => {
  const { events } = await startRecognizer('android');
  emitNativeEvent('onSpeechPartialResults', { value: [''] });
  expect(events).toEqual([]);
});

test.each([
  ['android', '7/No match', '<end>'],
  ['android', '2/Network error', '<error>'],
  ['ios', '1110/No speech detected', '<end>'],
  ['ios', 'User denied access to speech recognition', '<error>'],
])('maps the %s error "%s" to %s', async (os, message, expectedEvent) => {
  const { events } = await startRecognizer(os);
  emitNativeEvent('onSpeechError', { error: { message } });
  expect(events).toEqual([expectedEvent]);
});

test('delivers the final text before stop resolves', async () => {
  const { recognizer, events } = await startRecognizer('android');
  const stopped = recognizer.stop().then(() => events.push('<stopped>'));
  await flushPromises();
  emitNativeEvent('onSpeechResults', { value: ['deep hole'] });
  await stopped;
  expect(events).toEqual(['deep hole', '<stopped>']);
});

test('releases the microphone when no final result arrives', async () => {
  const { clock, recognizer } = await startRecognizer('ios');
  await Promise.all([recognizer.stop(), clock.advanceBy(2000)]);
  expect(turboModules.Voice.destroySpeech).toHaveBeenCalled();
});

test('hears an utterance that starts while the last one is being destroyed', async () => {
  const { recognizer, events, handlers } = await startRecognizer('android');
  turboModules.Voice.destroySpeech.mockImplementationOnce(callback =>
    setImmediate(callback, false),
  );
  emitNativeEvent('onSpeechResults', { value: ['deep hole'] });
  await recognizer.start('en-GB', handlers);
  await flushPromises();
  emitNativeEvent('onSpeechPartialResults', { value: ['near the kerb'] });
  expect(events).toEqual(['deep hole', '<end>', 'near the kerb']);
});
