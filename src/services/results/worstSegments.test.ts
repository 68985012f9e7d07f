import { decodeSegments } from './gradedLines';
import { findWorstSegments } from './worstSegments';

function findWorstGrades(grades, spacingM = 200) {
  const segments = grades.map((grade, index) => ({
    startM: index * spacingM,
    endM: index * spacingM + 20,
    grade,
    polyline: '',
    seqs: [],
    defectCount: 1,
  }));
  return findWorstSegments(decodeSegments('inspection-1', segments)).map(
    line => line.segment.grade,
  );
}

test('lists the five worst segments, worst first', () => {
  expect(findWorstGrades([3, 4.8, 2.6, 3.5, 5, 4.1])).toEqual([
    5, 4.8, 4.1, 3.5, 3,
  ]);
});

test('omits good and unrated segments', () => {
  expect(findWorstGrades([1, 2.4, null, 2.5])).toEqual([2.5]);
});

test('lists one bad stretch once', () => {
  expect(findWorstGrades([4.5, 4.9, 4.7], 20)).toEqual([4.9]);
});
