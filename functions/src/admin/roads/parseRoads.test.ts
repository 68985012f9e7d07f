import { parseRoads } from './parseRoads';

const LINE = [
  [9.5, 47.16],
  [9.501, 47.161],
];
const EXPECTED_LINE = [
  { lat: 47.16, lng: 9.5 },
  { lat: 47.161, lng: 9.501 },
];

function buildFeature(
  properties,
  coordinates: unknown = LINE,
  type = 'LineString',
) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

function buildCollection(features, crsName?) {
  return {
    type: 'FeatureCollection',
    features,
    crs: crsName && { type: 'name', properties: { name: crsName } },
  };
}

function parseNames(features, nameProperty?) {
  return parseRoads(buildCollection(features), nameProperty).roads.map(
    road => road.name,
  );
}

test('reads every part of a MultiLineString', () => {
  const { roads } = parseRoads(
    buildCollection([
      buildFeature({ name: 'Mill Road' }, [LINE, LINE], 'MultiLineString'),
    ]),
  );

  expect(roads).toEqual([
    { name: 'Mill Road', lines: [EXPECTED_LINE, EXPECTED_LINE] },
  ]);
});

test('ignores elevations and measures', () => {
  const coordinates = LINE.map(position => [...position, 455.2, null]);

  const { roads } = parseRoads(
    buildCollection([buildFeature({ name: 'Mill Road' }, coordinates)]),
  );

  expect(roads[0].lines).toEqual([EXPECTED_LINE]);
});

test.each(['name', 'Name', 'NAME'])('reads the property %s', key => {
  expect(parseNames([buildFeature({ [key]: 'Mill Road' })])).toEqual([
    'Mill Road',
  ]);
});

test('reads the chosen name property in any case', () => {
  expect(
    parseNames(
      [buildFeature({ name: 'ignored', STR_NAME: 'Mill Road' })],
      'str_name',
    ),
  ).toEqual(['Mill Road']);
});

test.each([
  [' Mill\n Road\u0000', 'Mill Road'],
  ['Mu\u0308hlweg', 'Mühlweg'],
  [28, '28'],
])('cleans the name %j', (name, expectedName) => {
  expect(parseNames([buildFeature({ name })])).toEqual([expectedName]);
});

test('counts the features that are not named lines', () => {
  const { skippedCounts } = parseRoads(
    buildCollection([
      buildFeature({ name: 'Mill Road' }),
      buildFeature({ name: 'Town hall' }, LINE[0], 'Point'),
      buildFeature({ name: 'Empty' }, []),
      { type: 'Feature', properties: { name: 'Unplaced' }, geometry: null },
      buildFeature(null),
    ]),
  );

  expect(skippedCounts).toEqual({ notLine: 3, notRoad: 0, unnamed: 1 });
});

test('skips the named streams of an OpenStreetMap extract', () => {
  const names = parseNames([
    buildFeature({ name: 'Mill Road', highway: 'residential' }),
    buildFeature({ name: 'Mill Brook', waterway: 'stream' }),
  ]);

  expect(names).toEqual(['Mill Road']);
});

test.each([
  'urn:ogc:def:crs:OGC:1.3:CRS84',
  'EPSG:4326',
  'urn:ogc:def:crs:EPSG::4258',
])('accepts the crs %s', crsName => {
  const { roads } = parseRoads(
    buildCollection([buildFeature({ name: 'Mill Road' })], crsName),
  );

  expect(roads).toHaveLength(1);
});

test('refuses a declared projected coordinate system by name', () => {
  const collection = buildCollection(
    [buildFeature({ name: 'Mill Road' })],
    'urn:ogc:def:crs:EPSG::2056',
  );

  expect(() => parseRoads(collection)).toThrow(
    /EPSG::2056" is a projected coordinate system/,
  );
});

test.each([
  [
    'metres',
    [
      [2757000, 1226000],
      [2757100, 1226000],
    ],
    /feature 1: .* projected coordinate system/,
  ],
  [
    'swapped axes',
    [
      [37.4, -122.08],
      [37.41, -122.08],
    ],
    /positions are \[longitude, latitude\]/,
  ],
  [
    'a stray position',
    [LINE[0], [0, 0]],
    /position \[0, 0\] is more than 100 km/,
  ],
  [
    'text',
    [['9.5', '47.16'], LINE[1]],
    /feature 1: .* not \[longitude, latitude\] numbers/,
  ],
])('refuses coordinates with %s', (_, coordinates, expectedMessage) => {
  expect(() =>
    parseNames([buildFeature({ name: 'Mill Road' }, coordinates)]),
  ).toThrow(expectedMessage);
});

test('lists the available properties when no line has a name', () => {
  expect(() =>
    parseNames([buildFeature({ STRASSE: 'Mill Road', FID: 1 })]),
  ).toThrow(/--name-property.*STRASSE, FID/);
});

test('refuses JSON that is not a FeatureCollection', () => {
  expect(() => parseRoads({ type: 'Topology' })).toThrow(
    /not a GeoJSON FeatureCollection/,
  );
});
