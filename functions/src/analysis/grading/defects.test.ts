import { computeDistanceM, offsetPosition } from '@kerbline/contract';
import {
  buildDetection,
  gradeDrive,
  gradeImages,
  ORIGIN,
} from '../../../../__tests__/support/testDrives';

const countDefectIds = ({ ratings }) =>
  new Set(ratings.map(({ defectId }) => defectId)).size;

describe('a pothole that the vehicle approaches', () => {
  const gradeApproach = () =>
    gradeImages([{ distanceM: 13 }], [{ distanceM: 8 }], [{ distanceM: 4 }]);

  test('has one defectId', () => {
    expect(countDefectIds(gradeApproach())).toBe(1);
  });

  test('counts once in the summary', () => {
    expect(gradeApproach().summary).toMatchObject({
      ratingCount: 3,
      defectCountByClass: { pothole: 1 },
    });
  });

  test('worsens the grade once', () => {
    expect(gradeApproach().grades).toEqual(
      gradeImages([{ distanceM: 4 }]).grades,
    );
  });
});

test('keeps the identity of a defect that one image misses', () => {
  const result = gradeImages([{ distanceM: 12 }], [], [{ distanceM: 4 }]);
  expect(countDefectIds(result)).toBe(1);
});

test('keeps the identity of a pothole that is classed as breakup when near', () => {
  const result = gradeImages(
    [{ distanceM: 8 }],
    [{ distanceM: 4, className: 'surface_breakup' }],
  );
  expect(result.summary.defectCountByClass).toEqual({ surface_breakup: 1 });
});

test.each([
  ['4 m farther along the road', { distanceM: 8 }],
  ['in the other wheel path', { distanceM: 4, lateralOffsetM: 1.6 }],
  ['of another class', { distanceM: 4, className: 'patch' }],
])('separates a defect %s', (_, second) => {
  expect(countDefectIds(gradeImages([{ distanceM: 8 }], [second]))).toBe(2);
});

test('separates neighbouring defects in one image', () => {
  expect(countDefectIds(gradeImages([{}, { lateralOffsetM: 0.7 }]))).toBe(2);
});

test('positions a rating on the defect, ahead of the camera', () => {
  const { ratings } = gradeImages([{ distanceM: 9.7, lateralOffsetM: 2 }]);
  const expected = offsetPosition(offsetPosition(ORIGIN, 0, 10), 90, 2);
  expect(computeDistanceM(ratings[0], expected)).toBeLessThan(0.1);
});

test('positions a box above the assumed horizon within 20 m', () => {
  const box = { x: 0.4, y: 0.3, width: 0.2, height: 0.15 };
  const { ratings } = gradeDrive(1, () => ({
    detections: [{ ...buildDetection(), box }],
  }));
  expect(computeDistanceM(ratings[0], ORIGIN)).toBeLessThan(20);
});
