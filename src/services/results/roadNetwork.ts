import type { Inspection } from '@kerbline/contract';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { ResultsBackend } from '../../backend/resultsBackend';
import { readRecord, writeRecoverableRecord } from '../../store/storedRecord';
import type { ReadonlyStore } from '../../types/store';
import { createSerialQueue } from '../../utils/serialQueue';
import {
  readFromServer,
  startPrefetch,
  type CacheContext,
} from '../cache/serverReads';
import {
  mergeInspections,
  networkInspectionSchema,
  removeCoveredLines,
  toNetworkInspection,
} from './networkInspections';

/** Six months. */
export const RECENT_COVERAGE_MS = 183 * 24 * 3_600_000;
/** The prefetch lists no older page once this many inspections have been listed. */
const MAX_PREFETCHED_COUNT = 1000;
const MAX_RECHECKED_COUNT = 20;
/** `uploadedAt` is taken before its write commits, so uploads can become visible out of order. */
const LISTING_OVERLAP_MS = 60_000;
const STORAGE_KEY = 'network';

const networkStateSchema = z.object({
  /** Newest first, without the lines that newer inspections cover. */
  inspections: z.array(networkInspectionSchema),
  /** Null until the server has answered once. */
  latestUploadedAt: z.number().nullable(),
  /** Where the listing of older inspections continues; null when there are none. */
  olderCursor: z.object({ uploadedAt: z.number(), id: z.string() }).nullable(),
  /** The number of inspections listed on the way to `olderCursor`. */
  listedCount: z.number(),
});
export type RoadNetworkState = z.infer<typeof networkStateSchema>;

const EMPTY_STATE: RoadNetworkState = {
  inspections: [],
  latestUploadedAt: null,
  olderCursor: null,
  listedCount: 0,
};

/** The latest inspection of every road of the organisation, kept on the phone. Calls reject with a BackendError. */
export interface RoadNetwork {
  /** Announces each change of `getState`. */
  store: ReadonlyStore<{ revision: number }>;
  /** Reads the stored state on first use, which keeps it out of the app's start. */
  getState(): RoadNetworkState;
  /** Reads at most 100 new inspections, and 20 whose analysis was incomplete. */
  loadLatest(): Promise<void>;
  /** Reads the next 100 older inspections. */
  loadOlder(): Promise<void>;
  dispose(): void;
}

export function createRoadNetwork(
  context: CacheContext,
  backend: ResultsBackend,
): RoadNetwork {
  const storage = context.userStorage.openStorage('results');
  const store = createStore(() => ({ revision: 0 }));
  const enqueueTask = createSerialQueue();
  let state: RoadNetworkState | undefined;

  function getState(): RoadNetworkState {
    state ??=
      readRecord(storage, STORAGE_KEY, networkStateSchema).value ?? EMPTY_STATE;
    return state;
  }

  async function applyListing(
    listed: Inspection[],
    changes: Partial<RoadNetworkState>,
  ): Promise<void> {
    let { inspections } = getState();
    const statusById = new Map(
      inspections.map(({ id, status }) => [id, status]),
    );
    const updates = listed.filter(
      ({ id, status }) => statusById.get(id) !== status,
    );
    if (updates.length > 0) {
      inspections = await removeCoveredLines(
        mergeInspections(inspections, updates.map(toNetworkInspection)),
      );
    }
    state = { ...getState(), ...changes, inspections };
    writeRecoverableRecord(storage, STORAGE_KEY, state);
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  async function pullLatest(): Promise<void> {
    const { inspections, latestUploadedAt } = getState();
    const unanalyzed = inspections
      .filter(({ status }) => status !== 'analyzed')
      .slice(0, MAX_RECHECKED_COUNT);
    const [page, rechecked] = await Promise.all([
      backend.listInspections(
        (latestUploadedAt ?? 0) - LISTING_OVERLAP_MS,
        null,
      ),
      Promise.all(unanalyzed.map(({ id }) => backend.getInspection(id))),
    ]);
    await applyListing(
      [
        ...page.inspections,
        ...rechecked.filter(inspection => inspection !== null),
      ],
      {
        latestUploadedAt:
          page.inspections[0]?.uploadedAt ?? latestUploadedAt ?? 0,
        // A full page can leave a gap before the earlier listing, so the older pages start again.
        ...(page.nextCursor && {
          olderCursor: page.nextCursor,
          listedCount: page.inspections.length,
        }),
      },
    );
  }

  async function pullOlder(): Promise<void> {
    const { olderCursor, listedCount } = getState();
    if (olderCursor) {
      const page = await backend.listInspections(0, olderCursor);
      await applyListing(page.inspections, {
        olderCursor: page.nextCursor,
        listedCount: listedCount + page.inspections.length,
      });
    }
  }

  /** Each pull starts from the state that the previous one left. */
  function enqueuePull(pull: () => Promise<void>): Promise<void> {
    return enqueueTask(() => readFromServer(context, pull));
  }

  function isRecentCoverageMissing(): boolean {
    const { olderCursor, listedCount } = getState();
    return (
      olderCursor !== null &&
      olderCursor.uploadedAt >
        context.platform.clock.now() - RECENT_COVERAGE_MS &&
      listedCount < MAX_PREFETCHED_COUNT
    );
  }

  /** A recording can be offline, so its mini-map needs the coverage in advance. Older pages wait for Wi-Fi. */
  async function prefetchRecentCoverage(): Promise<void> {
    await enqueuePull(pullLatest);
    while (
      isRecentCoverageMissing() &&
      context.platform.network.getState().connection === 'wifi'
    ) {
      await enqueuePull(pullOlder);
    }
  }

  return {
    store,
    getState,
    loadLatest: () => enqueuePull(pullLatest),
    loadOlder: () => enqueuePull(pullOlder),
    dispose: startPrefetch(context, prefetchRecentCoverage),
  };
}
