import { createCacheContext } from '../../../dev/fakes/createCacheContext';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { FakeResultsBackend } from '../../../dev/fakes/FakeResultsBackend';
import {
  buildSampleResults,
  buildSerpentineRoute,
} from '../../../dev/fakes/sampleResults';
import { createResults } from './results';
import { MAX_CACHED_INSPECTION_COUNT } from './resultsCache';

const route = buildSerpentineRoute(200);
const sample = buildSampleResults({ route });
const { id } = sample.inspection;

function createFixture({
  platform = createFakePlatform(),
  samples = [sample],
  localCaptures = [],
} = {}) {
  const context = createCacheContext(platform);
  const backend = new FakeResultsBackend(samples);
  const results = createResults(context, backend, {
    readCaptureChunk: () => localCaptures,
  });
  return { backend, context, platform, results };
}

test('serves viewed grades and ratings offline after a restart', async () => {
  const { platform, results } = createFixture();
  const segment = (await results.loadSegments(id))[7];
  const expectedRatings = await results.loadRatings(id, segment);
  platform.network.setState({ connection: 'none' });

  const restarted = createFixture({
    platform: platform.restartProcess(),
  }).results;

  expect(await restarted.loadSegments(id)).toEqual(sample.segments);
  expect(await restarted.loadRatings(id, segment)).toEqual(expectedRatings);
});

test('rejects at once for grades that were never viewed while offline', async () => {
  const { platform, results } = createFixture();
  platform.network.setState({ connection: 'none' });

  await expect(results.loadSegments(id)).rejects.toMatchObject({
    kind: 'unavailable',
  });
});

test('reads an inspection again until it is analyzed', async () => {
  const { backend, results } = createFixture({
    samples: [buildSampleResults({ route, status: 'processing' })],
  });
  await results.loadInspection(id);
  backend.samples = [sample];

  expect(await results.loadInspection(id)).toMatchObject({
    status: 'analyzed',
  });
});

test('evicts the least recently viewed inspection', async () => {
  const { platform, results } = createFixture();
  for (let index = 0; index < MAX_CACHED_INSPECTION_COUNT; index++) {
    await results.loadSegments(`viewed-${index}`);
  }
  await results.loadSegments('viewed-0');

  await results.loadSegments(id);

  expect(platform.disk.listStorageIds()).toContain('results.viewed-0');
  expect(platform.disk.listStorageIds()).not.toContain('results.viewed-1');
});

test('shows results when the disk is full', async () => {
  const { platform, results } = createFixture();
  platform.process.isFailingWrites = true;

  expect(await results.loadSegments(id)).toEqual(sample.segments);
});

test('checks the membership after a denial', async () => {
  const { backend, context, results } = createFixture();
  const verifyMembership = jest.spyOn(context.session, 'verifyMembership');
  jest
    .spyOn(backend, 'listSegments')
    .mockRejectedValue({ code: 'permission-denied', message: 'denied' });

  await expect(results.loadSegments(id)).rejects.toMatchObject({
    kind: 'denied',
  });
  expect(verifyMembership).toHaveBeenCalled();
});

test('reads capture positions from the local copy while offline', async () => {
  const localCaptures = [{ lat: 47.16, lng: 9.5 }];
  const { platform, results } = createFixture({ localCaptures });
  platform.network.setState({ connection: 'none' });

  expect(await results.loadCapturePositions(sample.inspection)).toEqual(
    localCaptures,
  );
});

test('reads capture positions from the server without a local copy', async () => {
  const { backend, results } = createFixture();
  backend.capturePositions = [{ lat: 47.16, lng: 9.5 }];

  expect(await results.loadCapturePositions(sample.inspection)).toEqual(
    backend.capturePositions,
  );
});
