import { computeDistanceM } from '@kerbline/contract';
import { getStreetPosition, getTown, getTownLoop } from './town';

test('gives every street its own name', () => {
  const names = getTown().streets.map(({ name }) => name);

  expect(new Set(names).size).toBe(names.length);
});

test('ends the loop where it starts, so that a second lap has no position jump', () => {
  const loop = getTownLoop();

  expect(
    computeDistanceM(loop.getPose(0), loop.getPose(loop.lengthM)),
  ).toBeCloseTo(0);
});

test('refuses the name of a street that does not exist', () => {
  expect(() => getStreetPosition('Moon Lane', 0)).toThrow('"Moon Lane"');
});
