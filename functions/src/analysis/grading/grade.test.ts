import {
  buildDetection,
  gradeDrive,
  gradeImages,
} from '../../../../__tests__/support/testDrives';

test('grades an undamaged road 1.0', () => {
  expect(gradeDrive(11).grades).toEqual([1, 1]);
});

test('grades a segment with several large potholes very poor', () => {
  const potholes = [{ widthM: 1.2 }];
  expect(gradeImages(potholes, potholes, potholes).grades).toEqual([5]);
});

test.each([
  ['a manhole cover', { className: 'manhole_cover' }],
  ['a possible defect', { isPossible: true }],
])('%s is rated but does not worsen the grade', (_, detection) => {
  const { ratings, grades } = gradeImages([detection]);
  expect(ratings).toHaveLength(1);
  expect(grades).toEqual([1]);
});

test('a crack along the whole street worsens every segment', () => {
  const crack = buildDetection({
    className: 'longitudinal_crack',
    lengthM: 7,
  });
  const { grades } = gradeDrive(51, () => ({ detections: [crack] }));
  expect(Math.min(...grades)).toBeGreaterThanOrEqual(2);
});

test.each([
  { quality: 'dark' },
  { quality: 'overexposed' },
  { quality: 'blurred' },
  { quality: 'obstructed' },
  { findings: null },
])('does not rate a segment whose images have %j', overrides => {
  const { grades } = gradeDrive(11, seq => (seq < 4 ? overrides : {}));
  expect(grades).toEqual([null, 1]);
});

test('rates a segment with one blurred image', () => {
  const { grades } = gradeDrive(6, seq => seq === 2 && { quality: 'blurred' });
  expect(grades).toEqual([1]);
});

test('does not rate road on which captures were skipped', () => {
  const { grades } = gradeDrive(
    11,
    seq => seq >= 5 && { odometerM: 4 * seq + 40 },
  );
  expect(grades).toEqual([1, null, null, 1]);
});
