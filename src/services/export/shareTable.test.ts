import { buildNewWorkOrder, buildWorkOrderContent } from '@kerbline/contract';
import Papa from 'papaparse';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import {
  buildSampleResults,
  buildSerpentineRoute,
} from '../../../dev/fakes/sampleResults';
import { decodeSegments } from '../results/gradedLines';
import { buildSegmentTable } from './segmentTable';
import { shareTable } from './shareTable';
import { buildWorkOrderTable } from './workOrderTable';

const DATED_AT = new Date(2027, 0, 7, 23, 30).getTime();
const roads = { findRoadName: () => 'Mühlweg' };

function buildOrderTable(...contents) {
  const identity = {
    id: 'order-1',
    orgId: 'town',
    createdBy: 'worker',
    createdAt: DATED_AT,
  };
  const orders = contents.map(content =>
    buildNewWorkOrder(
      identity,
      buildWorkOrderContent({
        title: 'Pothole',
        lat: 42.3594,
        lng: -71.0587,
        ...content,
      }),
    ),
  );
  return buildWorkOrderTable(orders, roads);
}

async function exportTable(
  table,
  format,
  { title = 'Work Orders', platform = createFakePlatform() } = {},
) {
  await shareTable({ platform, userDirectory: 'users/worker' }, table, {
    title,
    datedAt: DATED_AT,
    format,
  });
  const file = platform.sharing.sharedFiles.at(-1);
  return {
    ...file,
    text: Buffer.from(platform.files.readUri(file.uri)).toString(),
  };
}

async function exportCsvRows(table) {
  return Papa.parse((await exportTable(table, 'csv')).text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

async function exportFeatures(table) {
  return JSON.parse((await exportTable(table, 'geojson')).text).features;
}

test('exports one LineString per segment, longitude first', async () => {
  const { inspection, segments } = buildSampleResults({
    route: buildSerpentineRoute(200, { lat: 47.16, lng: 9.5 }),
  });

  const features = await exportFeatures(
    buildSegmentTable(
      inspection,
      decodeSegments(inspection.id, segments),
      roads,
    ),
  );

  expect(features).toMatchObject(
    segments.map(({ grade, startM }) => ({
      type: 'Feature',
      geometry: { type: 'LineString' },
      properties: { grade, start_m: startM, road_name: 'Mühlweg' },
    })),
  );
  expect(features[0].geometry.coordinates[0]).toEqual([9.5, 47.16]);
});

test('exports an order as a Point', async () => {
  const [feature] = await exportFeatures(buildOrderTable({}));

  expect(feature.geometry).toEqual({
    type: 'Point',
    coordinates: [-71.0587, 42.3594],
  });
});

test('exports no position for an order that needs placement', async () => {
  const [feature] = await exportFeatures(
    buildOrderTable({ needsPlacement: true }),
  );

  expect(feature).toMatchObject({
    geometry: null,
    properties: { latitude: null, road_name: null },
  });
});

test.each([
  '=1+1',
  '+49 170',
  '-5 cm deep',
  '@SUM(A1)',
  '=1+1\nsecond line',
  '\t=1+1',
])('keeps the cell %j as text', async description => {
  const [row] = await exportCsvRows(buildOrderTable({ description }));

  expect(row.description).toBe(`'${description}`);
});

test('keeps a negative coordinate as a number', async () => {
  const [row] = await exportCsvRows(buildOrderTable({}));

  expect(row).toMatchObject({
    longitude: '-71.0587',
    WKT: 'POINT (-71.0587 42.3594)',
  });
});

test('keeps commas, quotes and line breaks within their cell', async () => {
  const description = 'Deep, "very" deep\nÄußere Spur';

  expect(await exportCsvRows(buildOrderTable({ description }))).toMatchObject([
    { description },
  ]);
});

test('an empty CSV has a byte order mark and a header', async () => {
  const { text } = await exportTable(buildOrderTable(), 'csv');

  expect(text).toMatch(/^\ufeffid,title,.*,WKT\r\n$/);
});

test('names the file by the words of its title and the local date', async () => {
  const file = await exportTable(buildOrderTable(), 'csv', {
    title: '../Schulwege: Süd #2',
  });

  expect(file).toMatchObject({
    fileName: 'Schulwege-Süd-2-2027-01-07.csv',
    mimeType: 'text/csv',
  });
});

test('keeps a combining accent of the title in the file name', async () => {
  const file = await exportTable(buildOrderTable(), 'csv', {
    title: 'Su\u0308d',
  });

  expect(file.fileName).toBe('Su\u0308d-2027-01-07.csv');
});

test('keeps only the latest export on the phone', async () => {
  const platform = createFakePlatform();
  await exportTable(buildOrderTable(), 'csv', { platform });

  await exportTable(buildOrderTable(), 'geojson', { platform });

  expect(platform.disk.listFilePaths()).toEqual([
    'users/worker/exports/Work-Orders-2027-01-07.geojson',
  ]);
});
