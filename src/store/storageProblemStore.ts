import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RecordProblem } from './storedRecord';

export type ReportStorageProblem = (
  key: string,
  problem: RecordProblem,
) => void;

export interface StorageProblemState {
  problemByKey: Record<string, RecordProblem>;
  isDismissed: boolean;
  reportProblem: ReportStorageProblem;
  dismissProblems(): void;
}

/** Collects the records that could not be opened, so that the header can report them. */
export function createStorageProblemStore(): StoreApi<StorageProblemState> {
  return createStore<StorageProblemState>(set => ({
    problemByKey: {},
    isDismissed: false,
    reportProblem: (key, problem) =>
      set(state => ({
        problemByKey: { ...state.problemByKey, [key]: problem },
      })),
    dismissProblems: () => set({ isDismissed: true }),
  }));
}
