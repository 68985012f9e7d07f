import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importRoads } from './importRoads';

function buildGeoJson(lines) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [
      {
        type: 'Feature',
        properties: { name: 'Mühlweg' },
        geometry: { type: 'MultiLineString', coordinates: lines },
      },
    ],
  });
}

const GEO_JSON = buildGeoJson([
  [
    [9.505, 47.165],
    [9.505, 47.166],
  ],
]);
const connect = jest.fn();
let directory;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'kerbline-roads-'));
});
afterAll(() => rm(directory, { recursive: true }));

async function importContent(content, options: object = { dryRun: true }) {
  const path = join(directory, 'roads.geojson');
  await writeFile(path, content);
  return importRoads(path, options, connect);
}

test('a dry run needs no server or organisation', async () => {
  const result = await importContent(GEO_JSON);

  expect(result).toMatchObject({
    isImported: false,
    roadCount: 1,
    lengthM: 111,
    tileCount: 1,
  });
  expect(connect).not.toHaveBeenCalled();
});

test('reads a file with a byte order mark', async () => {
  expect(await importContent(`\ufeff${GEO_JSON}`)).toMatchObject({
    roadCount: 1,
  });
});

test('refuses a file that is not UTF-8', async () => {
  await expect(importContent(Buffer.from(GEO_JSON, 'latin1'))).rejects.toThrow(
    /not UTF-8/,
  );
});

test('does not connect for an invalid file', async () => {
  await expect(
    importContent(GEO_JSON.slice(0, -5), { organisation: 'town' }),
  ).rejects.toThrow(/not valid JSON/);
  expect(connect).not.toHaveBeenCalled();
});

test('an import requires an organisation', async () => {
  await expect(importContent(GEO_JSON, {})).rejects.toThrow(/--organisation/);
});

test('refuses roads that cover more than 20,000 tiles', async () => {
  const lines = Array.from({ length: 300 }, (_, index) => [
    [index / 10, 47],
    [index / 10, 47.8],
  ]);

  await expect(importContent(buildGeoJson(lines))).rejects.toThrow(
    /more than 20000 tiles/,
  );
});
