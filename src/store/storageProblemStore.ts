import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordProblem } from './storedRecord';

type StorageProblem = RecordProblem | 'writeFailed';

export type ReportStorageProblem = (
  key: string,
  problem: StorageProblem,
) => void;

export interface StorageProblemState {
  problemByKey: Record<string, StorageProblem>;
  isDismissed: boolean;
  reportProblem: ReportStorageProblem;
  dismissProblems(): void;
}

/** Collects the records that could not be opened or written, so that the header can report them. */
export function createStorageProblemStore(): StoreApi<StorageProblemState> {
  return createStore<StorageProblemState>(set => ({
    problemByKey: {},
    isDismissed: false,
    reportProblem: (key, problem) =>
      set(state => ({
        problemByKey: { ...state.problemByKey, [key]: problem },
        isDismissed: state.isDismissed && state.problemByKey[key] === problem,
      })),
    dismissProblems: () => set({ isDismissed: true }),
  }));
}
