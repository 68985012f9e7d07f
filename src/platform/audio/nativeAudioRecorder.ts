import {
  AUDIO_FORMATS,
  AUDIO_SOURCES,
  CHANNEL_CONFIGS,
  InputAudioStream,
} from '@dr.pogodin/react-native-audio';
import { writeFile } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { createTemporaryPath } from '../files/nativeFileSystem';
import type { AudioRecorder } from './audio';
import { computeWavDurationMs, encodeWav, SAMPLE_RATE_HZ } from './wav';

/** 128 ms. The last, incomplete chunk of a recording is not delivered. */
const CHUNK_SAMPLE_COUNT = 2048;

interface Recording {
  stream: InputAudioStream;
  chunks: Uint8Array[];
  error: Error | null;
}

function createRecording(): Recording {
  const stream = new InputAudioStream(
    AUDIO_SOURCES.MIC,
    SAMPLE_RATE_HZ,
    CHANNEL_CONFIGS.MONO,
    AUDIO_FORMATS.PCM_16BIT,
    CHUNK_SAMPLE_COUNT,
  );
  const recording: Recording = { stream, chunks: [], error: null };
  stream.addChunkListener(chunk => recording.chunks.push(chunk));
  stream.addErrorListener(error => {
    recording.error = error;
  });
  return recording;
}

export function createNativeAudioRecorder(): AudioRecorder {
  let activeRecording: Recording | null = null;

  async function closeRecording(): Promise<Recording | null> {
    const recording = activeRecording;
    activeRecording = null;
    // Without `stop`, a destroyed stream reopens the microphone at the next foreground.
    await recording?.stream.stop();
    await recording?.stream.destroy();
    return recording;
  }

  return {
    async start() {
      if (activeRecording) {
        throw new Error('AudioRecorder.start was called during a recording');
      }
      activeRecording = createRecording();
      try {
        if (!(await activeRecording.stream.start())) {
          throw new Error('microphone permission is not granted');
        }
      } catch (error) {
        await closeRecording();
        throw error;
      }
    },
    async stop() {
      const recording = await closeRecording();
      if (!recording) {
        throw new Error('AudioRecorder.stop was called without a recording');
      }
      // Audio from before a stream error is kept.
      if (recording.error && recording.chunks.length === 0) {
        throw recording.error;
      }
      const bytes = Buffer.from(encodeWav(Buffer.concat(recording.chunks)));
      const temporaryPath = createTemporaryPath('wav');
      await writeFile(temporaryPath, bytes.toString('base64'), 'base64');
      return { temporaryPath, durationMs: computeWavDurationMs(bytes.length) };
    },
  };
}
