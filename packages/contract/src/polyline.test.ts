import { offsetPosition } from './geodesy';
import { decodePolyline, encodePolyline, simplifyLine } from './polyline';

const origin = { lat: 47.160001, lng: 9.510002 };

test('decodes an encoded line to six decimal places', () => {
  const line = [origin, { lat: -33.868812, lng: 151.209296 }];
  expect(decodePolyline(encodePolyline(line))).toEqual(line);
});

test('simplification keeps the corner and drops collinear positions', () => {
  const corner = offsetPosition(origin, 0, 100);
  const end = offsetPosition(corner, 90, 100);
  const line = [
    origin,
    offsetPosition(origin, 0, 50),
    corner,
    offsetPosition(corner, 90, 50),
    end,
  ];
  expect(simplifyLine(line, 1)).toEqual([origin, corner, end]);
});
