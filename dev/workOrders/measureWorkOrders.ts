import { offsetPosition, type WorkOrder } from '@kerbline/contract';
import Supercluster from 'supercluster';
import type { MapViewport } from '../../src/platform/map/map';
import { computeViewport, TILE_SIZE } from '../../src/platform/map/viewport';
import {
  computeClusters,
  MARKER_SPACING,
  projectEntries,
} from '../../src/services/workOrders/clustering';
import { createEntrySearch } from '../../src/services/workOrders/entrySearch';
import {
  EMPTY_FILTER,
  filterEntries,
  getPriorityRank,
  sortEntries,
  type WorkOrderFilter,
} from '../../src/services/workOrders/workOrderQuery';
import type { WorkOrderEntry } from '../../src/services/workOrders/workOrderRepository';
import { measureCpuMs } from '../benchmarks/measureCpuMs';
import { OWNER } from './fixtures';
import { startSyncedDevice } from './WorkOrderDevice';

const PHONE_SIZE = { width: 390, height: 600 };
const TABLET_SIZE = { width: 1366, height: 1024 };
/** From the whole city to a street and back, with a pan at each step. */
const ZOOM_SEQUENCE = [11, 12, 13, 13, 14, 15, 16, 17, 14, 12];
const FILTER: WorkOrderFilter = {
  ...EMPTY_FILTER,
  priorities: ['medium', 'high', 'urgent'],
};
const SAVE_COUNT = 200;
const RUN_COUNT = 3;
/** A query takes milliseconds, so a garbage collection or a busy core can disturb several runs in a row. */
const QUERY_RUN_COUNT = 25;

/** The least CPU time of several runs, which other processes disturb least. */
async function measureBestCpuMs(
  run: (runIndex: number) => unknown,
  runCount = RUN_COUNT,
): Promise<number> {
  const durationsMs: number[] = [];
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    durationsMs.push(await measureCpuMs(() => run(runIndex)));
  }
  return Math.min(...durationsMs);
}

function browseOwnClusters(
  entries: readonly WorkOrderEntry[],
  viewports: MapViewport[],
): number[] {
  const points = projectEntries(entries);
  return viewports.map(viewport => computeClusters(points, viewport).length);
}

/** The same spacing and priority aggregation, with an index of only the zoom levels visited. */
function browseSupercluster(
  entries: readonly WorkOrderEntry[],
  viewports: MapViewport[],
): number[] {
  const index = new Supercluster<{ rank: number }, { rank: number }>({
    radius: MARKER_SPACING,
    extent: TILE_SIZE,
    minZoom: Math.min(...ZOOM_SEQUENCE),
    maxZoom: Math.max(...ZOOM_SEQUENCE),
    reduce(cluster, point) {
      cluster.rank = Math.max(cluster.rank, point.rank);
    },
  }).load(
    entries.map(({ order }) => ({
      type: 'Feature',
      properties: { rank: getPriorityRank(order.priority) },
      geometry: { type: 'Point', coordinates: [order.lng, order.lat] },
    })),
  );
  return viewports.map(
    ({ bounds: { west, south, east, north }, zoom }) =>
      index.getClusters([west, south, east, north], zoom).length,
  );
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** Syncs `orders` to a virtual device and measures the work behind the list and the map. Times are CPU milliseconds. */
export async function measureWorkOrders(
  orders: WorkOrder[],
): Promise<Record<string, number>> {
  const { server, device } = await startSyncedDevice(orders);
  const loadMs = await measureBestCpuMs(() => {
    device.restartApp();
    return server.clock.advanceUntil(
      () => device.workOrders.store.getState().isLoaded,
    );
  });
  await server.runUntilIdle();
  const unchangedSyncReadCount = device.app.backend.documentReadCount;
  device.setConnection('none');

  const entries = device.workOrders.getEntries();
  const searchEntries = createEntrySearch(() => null);
  const applyFilter = (): WorkOrderEntry[] =>
    filterEntries(entries, FILTER, OWNER.userId);
  const center = {
    lat: computeMean(orders.map(order => order.lat)),
    lng: computeMean(orders.map(order => order.lng)),
  };
  const buildViewports = (size: typeof PHONE_SIZE): MapViewport[] =>
    ZOOM_SEQUENCE.map((zoom, index) =>
      computeViewport(
        { center: offsetPosition(center, 36 * index, 800), zoom },
        size,
      ),
    );
  const viewports = buildViewports(PHONE_SIZE);
  const clusterMs = await measureBestCpuMs(() =>
    browseOwnClusters(applyFilter(), viewports),
  );
  const superclusterMs = await measureBestCpuMs(() =>
    browseSupercluster(applyFilter(), viewports),
  );

  function saveOrders(runIndex: number): void {
    for (let index = 0; index < SAVE_COUNT; index++) {
      device.workOrders.editWorkOrder(orders[index % orders.length].id, {
        title: `Edit ${runIndex}.${index}`,
      });
    }
  }

  return {
    orderCount: entries.length,
    unchangedSyncReadCount,
    maxPhoneMarkerCount: Math.max(...browseOwnClusters(entries, viewports)),
    maxTabletMarkerCount: Math.max(
      ...browseOwnClusters(entries, buildViewports(TABLET_SIZE)),
    ),
    loadMs,
    filterMs: await measureBestCpuMs(applyFilter, QUERY_RUN_COUNT),
    firstSearchMs: await measureCpuMs(() => searchEntries(entries, 's')),
    searchMs: await measureBestCpuMs(
      () => searchEntries(entries, 'sign re'),
      QUERY_RUN_COUNT,
    ),
    sortMs: await measureBestCpuMs(
      () => sortEntries(entries, 'distance', center),
      QUERY_RUN_COUNT,
    ),
    saveMs: (await measureBestCpuMs(saveOrders)) / SAVE_COUNT,
    clusterMs,
    superclusterMs,
    clusterSpeedup: superclusterMs / clusterMs,
  };
}
