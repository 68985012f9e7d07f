import {
  buildAttachmentKey,
  MAX_COMPLETION_NOTE_LENGTH,
  MAX_DESCRIPTION_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_TITLE_LENGTH,
  MAX_VOICE_NOTE_DURATION_MS,
} from '@kerbline/contract';

export function buildVoiceNote(orgId: string, overrides = {}) {
  return {
    key: buildAttachmentKey(orgId, 'user', 'note.wav'),
    language: 'en-GB',
    durationMs: 4000,
    transcription: 'pending',
    ...overrides,
  };
}

/** Changes that both the rules and `updateWorkOrder` must refuse, by name. `completion` makes an order validly done. */
export function buildInvalidChanges(orgId: string, completion = {}) {
  const photoKey = buildAttachmentKey(orgId, 'user', 'photo.jpg');
  const foreignPhotoKey = buildAttachmentKey('other', 'user', 'photo.jpg');
  return {
    'a blank title': { title: '  ' },
    'an oversized title': { title: 'x'.repeat(MAX_TITLE_LENGTH + 1) },
    'a title that is oversized in UTF-16 units': {
      title: '🚧'.repeat(MAX_TITLE_LENGTH / 2 + 1),
    },
    'an oversized description': {
      description: 'x'.repeat(MAX_DESCRIPTION_LENGTH + 1),
    },
    'an oversized completion note': {
      ...completion,
      completionNote: 'x'.repeat(MAX_COMPLETION_NOTE_LENGTH + 1),
    },
    'an oversized defectId': { defectId: 'x'.repeat(129) },
    'too many photos': { photoKeys: Array(MAX_PHOTO_COUNT + 1).fill(photoKey) },
    'an overlong voice note': {
      voiceNote: buildVoiceNote(orgId, {
        durationMs: MAX_VOICE_NOTE_DURATION_MS + 1,
      }),
    },
    'an unknown category': { category: 'bridge' },
    'an unknown priority': { priority: 'highest' },
    'an unknown status': { status: 'closed' },
    'a latitude of 91': { lat: 91 },
    'a longitude that is NaN': { lng: NaN },
    'a captureRef with a path': {
      captureRef: { inspectionId: '../other', seq: 0 },
    },
    'a photo key with a path': {
      photoKeys: [`attachments/${orgId}/../other/photo.jpg`],
    },
    'another organisation’s photo key': {
      photoKeys: [
        ...Array(MAX_PHOTO_COUNT - 1).fill(photoKey),
        foreignPhotoKey,
      ],
    },
    'another organisation’s completion photo key': {
      ...completion,
      completionPhotoKey: foreignPhotoKey,
    },
    'another organisation’s voice note key': {
      voiceNote: buildVoiceNote('other'),
    },
  };
}

export const INVALID_CHANGE_NAMES = Object.keys(buildInvalidChanges('any'));
