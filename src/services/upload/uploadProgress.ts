import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../platform/clock/clock';
import type { ReadonlyStore } from '../../types/store';
import {
  isUploadPending,
  type LocalInspection,
} from '../inspections/localInspection';

/** The time left is estimated from this many of the latest transfers. */
const MIN_SAMPLE_COUNT = 10;
const MAX_SAMPLE_COUNT = 200;
/** A single failure is routine on poor Wi-Fi. */
const STALL_FAILURE_COUNT = 2;

export interface UploadProgressState {
  /** `sentCount` of `totalCount` covers every inspection since the queue was last empty. */
  sentCount: number;
  totalCount: number;
  /** Estimated from each inspection's mean image size. */
  remainingByteCount: number;
  /** Null until the speed is known. */
  remainingMs: number | null;
  /** A request has failed repeatedly, and no image has arrived since. */
  isStalled: boolean;
  /** Of the inspections that the server has not confirmed. */
  uploadedCountById: Record<string, number>;
  /** Images that exist only on this phone, including those of failed and interrupted inspections. */
  unsentImageCount: number;
}

export interface UnconfirmedUpload {
  inspection: LocalInspection;
  sentCount: number;
}

export interface UploadProgress {
  store: ReadonlyStore<UploadProgressState>;
  publishProgress(uploads: UnconfirmedUpload[]): void;
  recordTransfer(): void;
  recordFailure(failureCount: number): void;
  /** Keeps a confirmed inspection in the totals, so that the bar does not move backwards. */
  recordConfirmation(imageCount: number): void;
  /** Forgets the speed and the failures of the previous run of the queue. */
  startRun(): void;
}

function buildIdleState(sentCount: number): UploadProgressState {
  return {
    sentCount,
    totalCount: sentCount,
    remainingByteCount: 0,
    remainingMs: null,
    isStalled: false,
    uploadedCountById: {},
    unsentImageCount: 0,
  };
}

export function createUploadProgress(clock: Clock): UploadProgress {
  const store = createStore<UploadProgressState>(() => buildIdleState(0));
  let transferTimesMs: number[] = [];
  let confirmedCount = 0;
  let isStalled = false;

  function estimateDurationMs(imageCount: number): number | null {
    if (transferTimesMs.length < MIN_SAMPLE_COUNT) {
      return null;
    }
    const intervalCount = transferTimesMs.length - 1;
    const sampledMs = transferTimesMs[intervalCount] - transferTimesMs[0];
    return Math.max(0, (imageCount * sampledMs) / intervalCount);
  }

  return {
    store,
    publishProgress(uploads) {
      if (!uploads.some(({ inspection }) => isUploadPending(inspection))) {
        confirmedCount = 0;
      }
      const state = buildIdleState(confirmedCount);
      for (const { inspection, sentCount } of uploads) {
        state.uploadedCountById[inspection.id] = sentCount;
        const { imageCount, localByteCount } = inspection;
        const unsentCount = imageCount - sentCount;
        state.unsentImageCount += unsentCount;
        if (isUploadPending(inspection)) {
          state.sentCount += sentCount;
          state.totalCount += imageCount;
          state.remainingByteCount +=
            imageCount > 0 ? (unsentCount * localByteCount) / imageCount : 0;
        }
      }
      state.remainingMs = estimateDurationMs(
        state.totalCount - state.sentCount,
      );
      store.setState({ ...state, isStalled });
    },
    recordTransfer() {
      isStalled = false;
      transferTimesMs.push(clock.now());
      if (transferTimesMs.length > MAX_SAMPLE_COUNT) {
        transferTimesMs.shift();
      }
    },
    recordFailure(failureCount) {
      isStalled ||= failureCount >= STALL_FAILURE_COUNT;
    },
    recordConfirmation(imageCount) {
      confirmedCount += imageCount;
    },
    startRun() {
      isStalled = false;
      transferTimesMs = [];
    },
  };
}
