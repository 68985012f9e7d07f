import {
  fileSystemModule,
  temporaryDirectory,
  turboModules,
  writeTemporaryFile,
} from '../../../__tests__/nativeModules';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { readdirSync, writeFileSync } from 'node:fs';
import { toFileUri } from '../files/fileUri';
import { createNativeAudioPlayer } from './nativeAudioPlayer';
import { encodeWav } from './wav';

const TWO_SECOND_WAV = encodeWav(new Uint8Array(64_000));
const audio = turboModules.ReactNativeAudio;

function startPlayback(
  uri = toFileUri(writeTemporaryFile('note.wav', TWO_SECOND_WAV)),
) {
  const clock = new VirtualClock(0);
  const controller = new AbortController();
  const endTimeMs = createNativeAudioPlayer(clock)
    .play(uri, controller.signal)
    .then(() => clock.now());
  return { clock, controller, endTimeMs };
}

test('resolves after the duration of the file and the output latency', async () => {
  const { clock, endTimeMs } = startPlayback();
  await clock.advanceBy(5000);
  expect(await endTimeMs).toBe(2300);
});

test('stops at once when aborted', async () => {
  const { clock, controller, endTimeMs } = startPlayback();
  await clock.advanceBy(500);
  controller.abort();
  expect(await endTimeMs).toBe(500);
  expect(audio.stopSample).toHaveBeenCalled();
});

test('plays a remote file from a temporary download', async () => {
  fileSystemModule.downloadFile.mockImplementationOnce(async ({ toFile }) => {
    writeFileSync(toFile, TWO_SECOND_WAV);
    return { statusCode: 200 };
  });
  await startPlayback('https://store.test/note.wav').clock.advanceBy(5000);
  expect(audio.playSample).toHaveBeenCalled();
  expect(readdirSync(temporaryDirectory)).toEqual([]);
});

test('rejects when the download is refused', async () => {
  fileSystemModule.downloadFile.mockResolvedValueOnce({ statusCode: 403 });
  await expect(
    startPlayback('https://store.test/note.wav').endTimeMs,
  ).rejects.toThrow('403');
});
