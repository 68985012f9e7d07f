import { z } from 'zod';
import { attachmentKeySchema } from './media';

/** A 30 s note, with room for the recorder's start and stop latency. */
export const MAX_VOICE_NOTE_DURATION_MS = 35_000;

/** The primary language subtags in which the server transcribes a recorded note. */
const OFFLINE_TRANSCRIPTION_LANGUAGES: readonly string[] = ['en'];

/** `language` is a BCP 47 tag such as `en-GB`. */
export function hasOfflineTranscription(language: string): boolean {
  return OFFLINE_TRANSCRIPTION_LANGUAGES.includes(
    language.split('-')[0].toLowerCase(),
  );
}

export const transcribeVoiceNoteRequestSchema = z.object({
  /** An uploaded WAV attachment of the caller's organisation. */
  key: attachmentKeySchema,
  /** A BCP 47 tag. */
  language: z
    .string()
    .max(35)
    .regex(/^[a-z]{2,3}(-[a-z0-9]{1,8})*$/i),
});

export interface TranscriptionCallables {
  /**
   * Writes nothing: the caller appends `text` to the work order. Refuses with `not_found` until
   * the attachment is uploaded, and with `invalid_request` when it is too long or not a PCM WAV.
   */
  transcribeVoiceNote: {
    request: z.input<typeof transcribeVoiceNoteRequestSchema>;
    /** `text` is empty for silence, an unsupported language or no confident word. */
    response: { text: string };
  };
}
