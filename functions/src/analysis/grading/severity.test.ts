import { gradeImages } from '../../../../__tests__/support/testDrives';

const getSeverity = detection => gradeImages([detection]).ratings[0].severity;

test('rises with the extent', () => {
  const widthsM = [0.2, 0.4, 0.8, 1.2];
  expect(widthsM.map(widthM => getSeverity({ widthM }))).toEqual([2, 3, 4, 5]);
});

test('is equal for one pothole near and far', () => {
  expect(getSeverity({ distanceM: 14 })).toBe(getSeverity({ distanceM: 4 }));
});

test('does not depend on the confidence', () => {
  expect(getSeverity({ confidence: 0.2 })).toBe(getSeverity({ confidence: 1 }));
});

test('is lower for a patch than for alligator cracking of equal extent', () => {
  const extent = { widthM: 2, lengthM: 4 };
  expect(getSeverity({ className: 'patch', ...extent })).toBeLessThan(
    getSeverity({ className: 'alligator_crack', ...extent }),
  );
});
