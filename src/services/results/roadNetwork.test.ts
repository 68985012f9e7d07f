import { offsetPosition } from '@kerbline/contract';
import { createCacheContext } from '../../../dev/fakes/createCacheContext';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { FakeResultsBackend } from '../../../dev/fakes/FakeResultsBackend';
import {
  buildSampleResults,
  buildSerpentineRoute,
} from '../../../dev/fakes/sampleResults';
import { VirtualClock } from '../../../dev/fakes/VirtualClock';
import { TOWN_CENTER } from '../../../dev/world/town';
import { createRoadNetwork } from './roadNetwork';

const NOW_MS = Date.UTC(2027, 0, 9);
const DAY_MS = 24 * 3_600_000;

/** Each on a road of its own. */
function buildSample(ageDays, overrides = {}) {
  return buildSampleResults({
    id: `age-${ageDays}`,
    startedAt: NOW_MS - ageDays * DAY_MS,
    route: buildSerpentineRoute(
      40,
      offsetPosition(TOWN_CENTER, 0, 50 * ageDays),
    ),
    ...overrides,
  });
}

const DAILY_SAMPLES = Array.from({ length: 500 }, (_, index) =>
  buildSample(index + 1),
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFixture(
  samples,
  platform = createFakePlatform({ clock: new VirtualClock(NOW_MS) }),
) {
  // The background keeps the prefetch from running.
  platform.lifecycle.setState({ isForeground: false });
  const backend = new FakeResultsBackend(samples);
  return {
    backend,
    platform,
    network: createRoadNetwork(createCacheContext(platform), backend),
  };
}

async function runToCompletion(promise) {
  await jest.runAllTimersAsync();
  await promise;
}

function listIds(network) {
  return network.getState().inspections.map(({ id }) => id);
}

test('reads the latest 100 of 500 inspections', async () => {
  const { backend, network } = createFixture(DAILY_SAMPLES);

  await runToCompletion(network.loadLatest());

  expect(backend.readCount).toBe(100);
  expect(listIds(network)).toEqual(
    DAILY_SAMPLES.slice(0, 100).map(({ inspection }) => inspection.id),
  );
});

test('a later load reads only the new inspections and the previous latest', async () => {
  const { backend, network } = createFixture(DAILY_SAMPLES);
  await runToCompletion(network.loadLatest());
  backend.samples = [buildSample(0), ...DAILY_SAMPLES];
  backend.readCount = 0;

  await runToCompletion(network.loadLatest());

  expect(backend.readCount).toBe(2);
  expect(listIds(network)[0]).toBe('age-0');
});

test('older pages close the gap that more than 100 new inspections leave', async () => {
  const { backend, network } = createFixture(DAILY_SAMPLES.slice(140, 150));
  await runToCompletion(network.loadLatest());
  backend.samples = DAILY_SAMPLES.slice(0, 150);
  await runToCompletion(network.loadLatest());

  await runToCompletion(network.loadOlder());

  expect(listIds(network)).toHaveLength(150);
});

test.each([
  ['the pages of the last six months', 'wifi', 200],
  ['only the latest page', 'cellular', 100],
] as const)('prefetches %s on %s', async (_, connection, expectedCount) => {
  const { network, platform } = createFixture(DAILY_SAMPLES);
  platform.network.setState({ connection });

  platform.lifecycle.setState({ isForeground: true });
  await jest.runAllTimersAsync();

  expect(listIds(network)).toHaveLength(expectedCount);
});

test('picks up the grades of an inspection that was still processing', async () => {
  const { backend, network } = createFixture([
    buildSample(1),
    buildSample(2, { status: 'processing', summary: undefined }),
  ]);
  await runToCompletion(network.loadLatest());
  backend.samples = [buildSample(1), buildSample(2)];

  await runToCompletion(network.loadLatest());

  expect(network.getState().inspections[1]).toMatchObject({
    status: 'analyzed',
    meanGrade: 1,
  });
});

test('opens offline after a restart', async () => {
  const { network, platform } = createFixture([buildSample(1)]);
  await runToCompletion(network.loadLatest());

  const restarted = createFixture([], platform.restartProcess());

  expect(listIds(restarted.network)).toEqual(['age-1']);
});

test('loads again after a failure', async () => {
  const { backend, network } = createFixture([buildSample(1)]);
  jest
    .spyOn(backend, 'listInspections')
    .mockRejectedValueOnce(new Error('timeout'));
  await expect(network.loadLatest()).rejects.toMatchObject({
    kind: 'unavailable',
  });

  await runToCompletion(network.loadLatest());

  expect(listIds(network)).toEqual(['age-1']);
});
