import {
  CAPTURES_PER_CHUNK,
  getChunkIndex,
  MAX_IMAGES_PER_INSPECTION,
  type CaptureMetadata,
} from '@kerbline/contract';
import { readRecord, writeRecord } from '../../store/storedRecord';
import type { SurveyContext } from '../surveyContext';
import {
  captureLineSchema,
  formatCaptureLine,
  type CaptureRecord,
} from './captureRecord';

export type CaptureLogContext = Pick<
  SurveyContext,
  'platform' | 'reportStorageProblem' | 'userDirectory' | 'userStorage'
>;

/** The images of one inspection and their records: one key per capture, in a storage of its own. */
export interface CaptureLog {
  getImagePath(seq: number): string;
  /** Throws when the record cannot be written. */
  writeCapture(record: CaptureRecord): void;
  /** Returns null, and reports the problem, when the record cannot be read. */
  readCapture(seq: number): CaptureRecord | null;
  /** The readable captures from seq `chunkIndex` * 250. */
  readChunk(chunkIndex: number): CaptureMetadata[];
  countCaptures(): number;
  /** Deletes the images and the records. The log must not be used afterwards. */
  deleteAll(): Promise<void>;
}

export function formatIndex(index: number): string {
  return String(index).padStart(6, '0');
}

function buildKey(seq: number): string {
  return `capture.${formatIndex(seq)}`;
}

function toCaptureMetadata(record: CaptureRecord): CaptureMetadata {
  return {
    seq: record.seq,
    takenAt: record.takenAt,
    lat: record.lat,
    lng: record.lng,
    headingDeg: record.headingDeg,
    accuracyM: record.accuracyM,
    odometerM: record.odometerM,
    trackIndex: record.trackIndex,
    sha256: record.sha256,
    byteCount: record.byteCount,
  };
}

export function openCaptureLog(
  {
    platform,
    reportStorageProblem,
    userDirectory,
    userStorage,
  }: CaptureLogContext,
  inspectionId: string,
): CaptureLog {
  const storageId = `captures.${inspectionId}`;
  const storage = userStorage.openStorage(storageId);
  const directory = `${userDirectory}/inspections/${inspectionId}`;

  function readCapture(seq: number): CaptureRecord | null {
    const record = readRecord(storage, buildKey(seq), captureLineSchema);
    if (record.status === 'unreadable' || record.status === 'newerVersion') {
      reportStorageProblem(storageId, record.status);
    }
    return record.value ?? null;
  }

  return {
    getImagePath: seq =>
      `${directory}/${formatIndex(getChunkIndex(seq))}/${formatIndex(seq)}.jpg`,
    writeCapture: record =>
      writeRecord(storage, buildKey(record.seq), formatCaptureLine(record)),
    readCapture,
    readChunk: chunkIndex =>
      Array.from({ length: CAPTURES_PER_CHUNK }, (_, offset) =>
        readCapture(chunkIndex * CAPTURES_PER_CHUNK + offset),
      ).flatMap(record => (record ? toCaptureMetadata(record) : [])),
    // Seqs have no gaps, so a binary search finds the first one that is unused.
    countCaptures() {
      let lowerBound = 0;
      let upperBound = MAX_IMAGES_PER_INSPECTION;
      while (lowerBound < upperBound) {
        const seq = Math.floor((lowerBound + upperBound) / 2);
        if (storage.getString(buildKey(seq)) === undefined) {
          upperBound = seq;
        } else {
          lowerBound = seq + 1;
        }
      }
      return lowerBound;
    },
    async deleteAll() {
      await platform.files.remove(directory);
      userStorage.deleteStorage(storageId);
    },
  };
}
