import { getRoadTileCenter, getRoadTileKey } from './roads';

test.each([
  [
    { lat: 47.161, lng: 9.509 },
    { lat: 47.165, lng: 9.505 },
  ],
  [
    { lat: -33.861, lng: -70.609 },
    { lat: -33.865, lng: -70.605 },
  ],
])('the tile of %j has its centre at %j', (position, expectedCenter) => {
  expect(getRoadTileCenter(getRoadTileKey(position))).toEqual(expectedCenter);
});
