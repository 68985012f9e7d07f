import { offsetPosition } from '@kerbline/contract';
import {
  buildEntry,
  buildWorkOrder,
  CITY_CENTER,
  COLLEAGUE,
  OWNER,
} from '../../../dev/workOrders/fixtures';
import {
  EMPTY_FILTER,
  filterEntries,
  findPossibleDuplicate,
  sortEntries,
} from './workOrderQuery';

const buildEntries = overridesById =>
  Object.entries(overridesById).map(([id, overrides]) =>
    buildEntry(buildWorkOrder({ id, ...overrides })),
  );
const listIds = entries => entries.map(entry => entry.order.id);
const getPositionAt = distanceM => offsetPosition(CITY_CENTER, 90, distanceM);

describe('filterEntries', () => {
  test('combines groups with AND and values of a group with OR', () => {
    const entries = buildEntries({
      highSign: { priority: 'high', category: 'sign' },
      urgentSign: { priority: 'urgent', category: 'sign' },
      lowSign: { priority: 'low', category: 'sign' },
      highDrain: { priority: 'high', category: 'drain' },
      doneHighSign: { priority: 'high', category: 'sign', status: 'done' },
    });
    const filter = {
      ...EMPTY_FILTER,
      priorities: ['high', 'urgent'],
      categories: ['sign'],
      statuses: ['open'],
    };

    expect(listIds(filterEntries(entries, filter, OWNER.userId))).toEqual([
      'highSign',
      'urgentSign',
    ]);
  });

  test('"mine" is created by or assigned to the user', () => {
    const { userId } = COLLEAGUE;
    const entries = buildEntries({
      created: { createdBy: userId },
      assigned: { assigneeId: userId },
      other: {},
    });

    expect(
      listIds(
        filterEntries(entries, { ...EMPTY_FILTER, isMineOnly: true }, userId),
      ),
    ).toEqual(['created', 'assigned']);
  });
});

describe('sortEntries', () => {
  const entries = buildEntries({
    far: { ...getPositionAt(900), priority: 'urgent', createdAt: 2 },
    done: {
      ...getPositionAt(5),
      priority: 'urgent',
      createdAt: 4,
      status: 'done',
    },
    near: { ...getPositionAt(50), priority: 'low', createdAt: 3 },
    unplaced: {
      lat: 0,
      lng: 0,
      needsPlacement: true,
      priority: 'medium',
      createdAt: 1,
    },
  });

  test.each([
    ['distance', ['unplaced', 'near', 'far', 'done']],
    ['priority', ['far', 'unplaced', 'near', 'done']],
    ['date', ['done', 'near', 'far', 'unplaced']],
  ] as const)('sorts by %s', (sortOrder, expectedIds) => {
    expect(listIds(sortEntries(entries, sortOrder, CITY_CENTER))).toEqual(
      expectedIds,
    );
  });

  test('breaks a tie by newest first, and then by id', () => {
    const tiedEntries = buildEntries({
      c: { createdAt: 1 },
      a: { createdAt: 1 },
      b: { createdAt: 2 },
    });

    expect(listIds(sortEntries(tiedEntries, 'priority', null))).toEqual([
      'b',
      'a',
      'c',
    ]);
  });

  test('sorts unfinished orders newest first while the position is unknown', () => {
    expect(listIds(sortEntries(entries, 'distance', null))).toEqual([
      'near',
      'far',
      'unplaced',
      'done',
    ]);
  });
});

describe('findPossibleDuplicate', () => {
  const candidate = { id: 'new', category: 'pothole', ...CITY_CENTER } as const;

  test('finds the nearest unfinished order within 25 m', () => {
    const entries = buildEntries({
      at24: getPositionAt(24),
      at20: { ...getPositionAt(20), status: 'in_progress' },
    });

    expect(findPossibleDuplicate(entries, candidate).order.id).toBe('at20');
  });

  test.each([
    ['26 m away', getPositionAt(26)],
    ['of another category', { category: 'sign' }],
    ['that is done', { status: 'done' }],
    ['that needs placement', { needsPlacement: true }],
    ['that is the candidate itself', { id: 'new' }],
  ])('ignores an order %s', (_, overrides) => {
    expect(
      findPossibleDuplicate(buildEntries({ order: overrides }), candidate),
    ).toBeUndefined();
  });
});
