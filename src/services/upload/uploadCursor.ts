import type { Inspection } from '@kerbline/contract';
import { z } from 'zod';
import type { KeyValueStorage } from '../../platform/storage/storage';
import type { ReportStorageProblem } from '../../store/storageProblemStore';
import { readRecord, writeRecoverableRecord } from '../../store/storedRecord';
import { formatIndex } from '../inspections/captureLog';

/** Indexes are stored with a fixed width, so the record does not grow during an upload. */
const storedIndexSchema = z.string().regex(/^\d+$/).transform(Number);

const cursorSchema = z.object({
  /** Every seq from here on is unsent. */
  nextSeq: storedIndexSchema,
  /** The unsent seqs below `nextSeq`: at most one per transfer slot. */
  openSeqs: z.array(storedIndexSchema),
  sentChunkCount: storedIndexSchema,
  /** The seqs that the sent chunks omit, because their records cannot be read. */
  unreadableSeqs: z.array(z.number()),
});
type CursorState = z.infer<typeof cursorSchema>;

/** How far one inspection's upload has come, in one record of constant size. */
export interface UploadCursor {
  getSentCount(): number;
  /** Ascending. */
  listUnsentSeqs(): number[];
  markCaptureSent(seq: number): void;
  getSentChunkCount(): number;
  getUnreadableSeqs(): readonly number[];
  markChunkSent(unreadableSeqs: number[]): void;
}

export function openUploadCursor(
  storage: KeyValueStorage,
  { id, imageCount }: Pick<Inspection, 'id' | 'imageCount'>,
  reportProblem: ReportStorageProblem,
): UploadCursor {
  const key = `cursor.${id}`;
  const record = readRecord(storage, key, cursorSchema);
  if (record.status === 'unreadable' || record.status === 'newerVersion') {
    // The upload starts over under another key. The server ignores the captures that it has.
    reportProblem(key, record.status);
    return openUploadCursor(
      storage,
      { id: `${id}.next`, imageCount },
      reportProblem,
    );
  }
  const state: CursorState = record.value ?? {
    nextSeq: 0,
    openSeqs: [],
    sentChunkCount: 0,
    unreadableSeqs: [],
  };

  function saveState(): void {
    writeRecoverableRecord<z.input<typeof cursorSchema>>(storage, key, {
      nextSeq: formatIndex(state.nextSeq),
      openSeqs: state.openSeqs.map(formatIndex),
      sentChunkCount: formatIndex(state.sentChunkCount),
      unreadableSeqs: state.unreadableSeqs,
    });
  }

  function listUnsentSeqsBelow(endSeq: number): number[] {
    const seqs = [...state.openSeqs];
    for (let seq = state.nextSeq; seq < endSeq; seq++) {
      seqs.push(seq);
    }
    return seqs;
  }

  return {
    getSentCount: () => state.nextSeq - state.openSeqs.length,
    listUnsentSeqs: () => listUnsentSeqsBelow(imageCount),
    markCaptureSent(sentSeq) {
      state.openSeqs = listUnsentSeqsBelow(sentSeq).filter(
        seq => seq !== sentSeq,
      );
      state.nextSeq = Math.max(state.nextSeq, sentSeq + 1);
      saveState();
    },
    getSentChunkCount: () => state.sentChunkCount,
    getUnreadableSeqs: () => state.unreadableSeqs,
    markChunkSent(unreadableSeqs) {
      state.unreadableSeqs.push(...unreadableSeqs);
      state.sentChunkCount++;
      saveState();
    },
  };
}
