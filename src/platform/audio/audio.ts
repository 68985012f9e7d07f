export interface RecordedAudio {
  /** A 16 kHz mono 16-bit WAV file. */
  temporaryPath: string;
  durationMs: number;
}

export interface AudioRecorder {
  start(): Promise<void>;
  stop(): Promise<RecordedAudio>;
}

export interface AudioPlayer {
  /** Plays a local or HTTPS WAV file; resolves when playback ends or `signal` aborts it. */
  play(uri: string, signal: AbortSignal): Promise<void>;
}
