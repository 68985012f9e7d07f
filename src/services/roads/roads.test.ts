import { computeDistanceToSegmentM, offsetPosition } from '@kerbline/contract';
import { createCacheContext } from '../../../dev/fakes/createCacheContext';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { FakeRoadBackend } from '../../../dev/fakes/FakeRoadBackend';
import { flushPromises, VirtualClock } from '../../../dev/fakes/VirtualClock';
import { createRandom } from '../../../dev/world/random';
import { createRoads } from './roads';

/** 11 m north of a tile border. */
const ORIGIN = { lat: 47.1601, lng: 9.505 };

function buildRoad(name, start = ORIGIN, bearingDeg = 90) {
  return { name, lines: [[start, offsetPosition(start, bearingDeg, 3000)]] };
}

async function createFixture(importedRoads?) {
  const clock = new VirtualClock();
  const platform = createFakePlatform({ clock });
  const backend = new FakeRoadBackend();
  if (importedRoads) {
    backend.importRoads(importedRoads);
  }
  const roads = createRoads(createCacheContext(platform), backend);
  await flushPromises();
  async function reopenApp() {
    platform.lifecycle.setState({ isForeground: false });
    platform.lifecycle.setState({ isForeground: true });
    await flushPromises();
  }
  return { backend, clock, platform, roads, reopenApp };
}

test('has no name without road data', async () => {
  const { roads } = await createFixture();

  expect(roads.findRoadName(ORIGIN)).toBeNull();
});

test('finds a road 24 m away, across a tile border', async () => {
  const { roads } = await createFixture([buildRoad('Mill Road')]);

  expect(roads.findRoadName(offsetPosition(ORIGIN, 180, 24))).toBe('Mill Road');
});

test('ignores a road 26 m away', async () => {
  const { roads } = await createFixture([buildRoad('Mill Road')]);

  expect(roads.findRoadName(offsetPosition(ORIGIN, 0, 26))).toBeNull();
});

test.each([ORIGIN, { lat: 0, lng: 0 }, { lat: -53.16, lng: -70.91 }])(
  'agrees with a scan of all roads near %j',
  async center => {
    const random = createRandom(1);
    const pickPosition = () =>
      offsetPosition(center, random(0, 360), random(0, 1500));
    const importedRoads = Array.from({ length: 60 }, (_, index) =>
      buildRoad(`Road ${index}`, pickPosition(), random(0, 360)),
    );
    const positions = Array.from({ length: 500 }, pickPosition);
    const { roads } = await createFixture(importedRoads);

    const names = positions.map(roads.findRoadName);

    const expectedNames = positions.map(position => {
      const distancesM = importedRoads.map(({ lines: [[start, end]] }) =>
        computeDistanceToSegmentM(position, start, end),
      );
      const minDistanceM = Math.min(...distancesM);
      return minDistanceM <= 25
        ? importedRoads[distancesM.indexOf(minDistanceM)].name
        : null;
    });
    expect(names).toEqual(expectedNames);
  },
);

test('has no bounds without road data', async () => {
  const { roads } = await createFixture();

  expect(roads.getBounds()).toBeNull();
});

test('has the bounds of the tiles that its roads touch', async () => {
  const { roads } = await createFixture([buildRoad('Mill Road')]);

  expect(roads.getBounds()).toEqual({
    south: expect.closeTo(47.15),
    west: expect.closeTo(9.5),
    north: expect.closeTo(47.17),
    east: expect.closeTo(9.55),
  });
});

test('resolves names offline after a restart', async () => {
  const { backend, platform } = await createFixture([buildRoad('Mill Road')]);
  platform.network.setState({ connection: 'none' });

  const roads = createRoads(
    createCacheContext(platform.restartProcess()),
    backend,
  );

  expect(roads.findRoadName(ORIGIN)).toBe('Mill Road');
});

test('a new import replaces the roads', async () => {
  const { backend, roads, reopenApp } = await createFixture([
    buildRoad('Mill Road'),
  ]);
  backend.importRoads([buildRoad('New Mill Road')]);

  await reopenApp();

  expect(roads.findRoadName(ORIGIN)).toBe('New Mill Road');
});

test('a new import removes the previous tiles from the phone', async () => {
  const { backend, platform, reopenApp } = await createFixture([
    buildRoad('Mill Road'),
  ]);
  const expectedKeyCount = platform.disk.listKeys('roads').length;
  backend.importRoads([buildRoad('New Mill Road')]);

  await reopenApp();

  expect(platform.disk.listKeys('roads')).toHaveLength(expectedKeyCount);
});

test('downloads no tile while the import is unchanged', async () => {
  const { backend, reopenApp } = await createFixture([buildRoad('Mill Road')]);
  const listTiles = jest.spyOn(backend, 'listTiles');

  await reopenApp();

  expect(listTiles).not.toHaveBeenCalled();
});

test('keeps the previous roads while a download is incomplete', async () => {
  const { backend, roads, reopenApp } = await createFixture([
    buildRoad('Mill Road'),
  ]);
  backend.importRoads([buildRoad('New Mill Road')]);
  backend.tiles.pop();

  await reopenApp();

  expect(roads.findRoadName(ORIGIN)).toBe('Mill Road');
});

test('retries a failed download', async () => {
  const { backend, clock, roads, reopenApp } = await createFixture();
  backend.importRoads([buildRoad('Mill Road')]);
  jest.spyOn(backend, 'listTiles').mockRejectedValueOnce(new Error('timeout'));
  await reopenApp();

  await clock.advanceBy(2000);

  expect(roads.findRoadName(ORIGIN)).toBe('Mill Road');
});
