import { computeViewport } from './viewport';

const SIZE = { width: 390, height: 600 };

test('fits bounds inside the viewport', () => {
  const bounds = { south: 47.1, west: 9.5, north: 47.2, east: 9.52 };
  const viewport = computeViewport({ bounds }, SIZE);
  expect(viewport.bounds.north).toBeCloseTo(47.206, 3);
  expect(viewport.bounds.south).toBeCloseTo(47.094, 3);
});

test('limits the zoom for the bounds of a single position', () => {
  const bounds = { south: 47.1, west: 9.5, north: 47.1, east: 9.5 };
  expect(computeViewport({ bounds }, SIZE).zoom).toBe(18);
});
