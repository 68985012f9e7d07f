import { computeMountAngle } from './mountAngle';

test.each([
  ['upright', { x: 0.3, y: -9.8, z: -1 }, 'level'],
  [
    'in landscape under a portrait interface',
    { x: 9.8, y: 0.2, z: 0 },
    'level',
  ],
  ['rolled by 8 degrees', { x: 1.4, y: -9.7, z: 0 }, 'tilted'],
  ['flat on the seat', { x: 0, y: -0.1, z: -9.8 }, 'notUpright'],
])('classifies a phone that is %s', (_, gravity, expectedStatus) => {
  expect(computeMountAngle(gravity).status).toBe(expectedStatus);
});
