import { parseTrace } from './parseTrace';

const HEADER = 'timestamp_ms,lat,lng,accuracy_m,speed_mps,heading_deg';
const ROW = '1750000000000,47.5,9.25,3,8.5,90';

test.each([
  ['a plain file', `${HEADER}\n${ROW}\n`],
  ['a BOM and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['a title and empty rows', `Monday\n\n${HEADER}\n,,,,,\n${ROW}`],
  [
    'semicolons and decimal commas',
    `${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ','),
  ],
])('reads %s', (_, text) => {
  expect(parseTrace(text)).toEqual([
    {
      timestampMs: 1750000000000,
      lat: 47.5,
      lng: 9.25,
      accuracyM: 3,
      speedMps: 8.5,
      headingDeg: 90,
    },
  ]);
});

test('reads an empty accuracy as 5 m, and an empty speed or heading as unknown', () => {
  expect(parseTrace(`${HEADER}\n1750000000000,47,9,,,`)).toMatchObject([
    { accuracyM: 5, speedMps: -1, headingDeg: -1 },
  ]);
});

test.each([
  ['', 'found no header'],
  [HEADER, 'no fixes'],
  ['timestamp_ms,lat\n1,2', 'line 1: the header lacks lng'],
  [`${HEADER}\n${ROW}\n1750000001000,north,9,,,`, 'line 3: lat is "north"'],
  [`${HEADER}\n1750000000000,147,9,,,`, 'line 2: lat is 147'],
  [`${HEADER}\n1.39584E+12,47,9,,,`, 'line 2: timestamp_ms is "1.39584E+12"'],
  [`${HEADER}\n1750000000,47,9,,,`, 'expected Unix time in milliseconds'],
])('refuses %j with "%s"', (text, expectedMessage) => {
  expect(() => parseTrace(text)).toThrow(expectedMessage);
});
