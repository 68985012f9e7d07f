import {
  changeAppState,
  emitNativeEvent,
  turboModules,
} from '../../../__tests__/nativeModules';
import { flushPromises } from '../../../dev/fakes/VirtualClock';
import { readFileSync } from 'node:fs';
import { createNativeAudioRecorder } from './nativeAudioRecorder';

const HALF_SECOND_CHUNK = Buffer.alloc(16_000, 7);
const audio = turboModules.ReactNativeAudio;

let recorder;
beforeEach(() => {
  recorder = createNativeAudioRecorder();
});

function emitChunk() {
  const [streamId] = audio.listen.mock.lastCall;
  emitNativeEvent('RNA_AudioChunk', {
    streamId,
    data: HALF_SECOND_CHUNK.toString('base64'),
  });
}

function emitStreamError() {
  const [streamId] = audio.listen.mock.lastCall;
  emitNativeEvent('RNA_InputAudioStreamError', {
    streamId,
    error: 'microphone is busy',
  });
}

test('saves the chunks as a 16 kHz mono 16-bit WAV file', async () => {
  await recorder.start();
  emitChunk();
  const bytes = readFileSync((await recorder.stop()).temporaryPath);
  expect({
    format: bytes.toString('ascii', 8, 12),
    channelCount: bytes.readUInt16LE(22),
    sampleRateHz: bytes.readUInt32LE(24),
    bitsPerSample: bytes.readUInt16LE(34),
    samples: bytes.subarray(44, 44 + bytes.readUInt32LE(40)),
  }).toEqual({
    format: 'WAVE',
    channelCount: 1,
    sampleRateHz: 16_000,
    bitsPerSample: 16,
    samples: HALF_SECOND_CHUNK,
  });
});

test('keeps the audio from before a stream error', async () => {
  await recorder.start();
  emitChunk();
  emitStreamError();
  expect((await recorder.stop()).durationMs).toBe(500);
});

test('rejects when the stream failed before any audio', async () => {
  await recorder.start();
  emitStreamError();
  await expect(recorder.stop()).rejects.toThrow('microphone is busy');
});

test('does not reopen the microphone on return to the foreground', async () => {
  await recorder.start();
  await recorder.stop();
  changeAppState('active');
  await flushPromises();
  expect(audio.listen).toHaveBeenCalledTimes(1);
});

test('starts again after a failed start', async () => {
  audio.configAudioSystem.mockRejectedValueOnce(new Error('call in progress'));
  await expect(recorder.start()).rejects.toThrow('call in progress');
  await expect(recorder.start()).resolves.toBeUndefined();
});
