import { isWithinBounds, offsetPosition } from '@kerbline/contract';
import {
  buildEntry,
  buildWorkOrder,
  CITY_CENTER,
  generateCityOrders,
} from '../../../dev/workOrders/fixtures';
import {
  computeViewport,
  projectPosition,
  TILE_SIZE,
} from '../../platform/map/viewport';
import {
  computeClusters,
  getExpansionBounds,
  MARKER_SPACING,
  projectEntries,
} from './clustering';

const PHONE_SIZE = { width: 390, height: 600 };
const TABLET_SIZE = { width: 1366, height: 1024 };
const ZOOMS = [3, 9, 10.4, 11, 12, 13.7, 15, 18, 21];
const CITY_ORDERS = generateCityOrders(8368);

function clusterOrders(
  orders,
  target = { center: CITY_CENTER, zoom: 14 },
  size = PHONE_SIZE,
) {
  return computeClusters(
    projectEntries(orders.map(buildEntry)),
    computeViewport(target, size),
  );
}

describe.each(ZOOMS)('8,368 orders at zoom %d', zoom => {
  const target = { center: CITY_CENTER, zoom };

  test('leave room for the user’s marker within 150, also on a tablet', () => {
    expect(clusterOrders(CITY_ORDERS, target, TABLET_SIZE).length).toBeLessThan(
      150,
    );
  });

  test('have each visible order in exactly one cluster', () => {
    const { bounds } = computeViewport(target, PHONE_SIZE);
    const listVisibleIds = orders =>
      orders
        .filter(order => isWithinBounds(order, bounds))
        .map(order => order.id)
        .sort();

    const clusteredOrders = clusterOrders(CITY_ORDERS, target).flatMap(
      cluster => cluster.entries.map(entry => entry.order),
    );

    expect(listVisibleIds(clusteredOrders)).toEqual(
      listVisibleIds(CITY_ORDERS),
    );
  });
});

test('no two markers overlap', () => {
  const zoom = 13;
  const points = clusterOrders(CITY_ORDERS, { center: CITY_CENTER, zoom }).map(
    cluster => projectPosition(cluster.position),
  );

  const distances = points.flatMap((point, index) =>
    points
      .slice(0, index)
      .map(other => Math.hypot(point.x - other.x, point.y - other.y)),
  );

  expect(Math.min(...distances) * TILE_SIZE * 2 ** zoom).toBeGreaterThanOrEqual(
    MARKER_SPACING,
  );
});

test('the markers do not depend on the sequence of the orders', () => {
  const listMarkers = orders =>
    clusterOrders(orders).map(cluster => [
      cluster.position,
      cluster.entries.length,
    ]);

  expect(listMarkers([...CITY_ORDERS].reverse())).toEqual(
    listMarkers(CITY_ORDERS),
  );
});

test('a cluster takes its highest priority', () => {
  const orders = (['low', 'urgent', 'high'] as const).map(priority =>
    buildWorkOrder({ priority }),
  );

  expect(clusterOrders(orders)).toMatchObject([{ priority: 'urgent' }]);
});

test('a done order does not raise the priority of a cluster', () => {
  const orders = [
    buildWorkOrder({ priority: 'urgent', status: 'done' }),
    buildWorkOrder({ priority: 'low' }),
  ];

  expect(clusterOrders(orders)).toMatchObject([
    { priority: 'low', isDone: false },
  ]);
});

test('an order that needs placement has no marker', () => {
  expect(clusterOrders([buildWorkOrder({ needsPlacement: true })])).toEqual([]);
});

test('a viewport across the antimeridian shows orders on both sides', () => {
  const entries = [179.5, -179.5, 0].map(lng =>
    buildEntry(buildWorkOrder({ lat: -17, lng })),
  );

  const clusters = computeClusters(projectEntries(entries), {
    bounds: { west: 179, east: -179, south: -18, north: -16 },
    zoom: 8,
  });

  expect(clusters.map(cluster => cluster.position.lng)).toEqual([
    179.5, -179.5,
  ]);
});

test('orders at one point have no expansion bounds', () => {
  const [cluster] = clusterOrders([
    buildWorkOrder(),
    buildWorkOrder(offsetPosition(CITY_CENTER, 0, 3)),
  ]);

  expect(getExpansionBounds(cluster)).toBeNull();
});

test('zooming to its expansion bounds splits every cluster', () => {
  const spreadClusters = ZOOMS.flatMap(zoom =>
    clusterOrders(CITY_ORDERS, { center: CITY_CENTER, zoom }),
  ).filter(getExpansionBounds);

  const partCounts = spreadClusters.map(
    cluster =>
      clusterOrders(
        cluster.entries.map(entry => entry.order),
        { bounds: getExpansionBounds(cluster) },
      ).length,
  );

  expect(Math.min(...partCounts)).toBe(2);
});
