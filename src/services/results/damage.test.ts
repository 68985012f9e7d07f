import { getDamageClass } from '@kerbline/contract';
import { buildDamagePrefill, listDamageCounts, sortRatings } from './damage';

function buildRating(className, severity, overrides = {}) {
  return {
    id: className,
    seq: 7,
    damageClass: getDamageClass(className),
    severity,
    isPossible: false,
    defectId: '6_0',
    box: { x: 0.4, y: 0.6, width: 0.2, height: 0.1 },
    lat: 47.16,
    lng: 9.5,
    ...overrides,
  };
}

test.each([
  ['pothole', 5, 'pothole', 'urgent'],
  ['pothole', 1, 'pothole', 'medium'],
  ['alligator_crack', 5, 'crack', 'high'],
  ['faded_crosswalk', 2, 'marking', 'low'],
])(
  'a %s of severity %i becomes a %s order of priority %s',
  (className, severity, category, priority) => {
    expect(
      buildDamagePrefill('inspection-1', buildRating(className, severity)),
    ).toMatchObject({ category, priority });
  },
);

test('sorts possible damage and manhole covers after confirmed damage', () => {
  const ratings = [
    buildRating('manhole_cover', 5),
    buildRating('edge_break', 5, { isPossible: true }),
    buildRating('patch', 1),
    buildRating('pothole', 3),
  ];

  expect(sortRatings(ratings).slice(0, 2)).toMatchObject([
    { id: 'pothole' },
    { id: 'patch' },
  ]);
});

test('does not count manhole covers as damage', () => {
  expect(
    listDamageCounts({ defectCountByClass: { manhole_cover: 9, pothole: 2 } }),
  ).toEqual([{ className: 'pothole', count: 2 }]);
});
