export const SAMPLE_RATE_HZ = 16_000;

export interface SpeechEngine {
  /**
   * Returns the words that the engine is sure of in `samples` (mono, 16 kHz, from -1 to 1). The
   * result is empty for silence, and for a BCP 47 `language` that the engine does not support.
   */
  transcribe(samples: Float32Array, language: string): Promise<string>;
}
