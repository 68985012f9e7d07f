import { buildEntry, buildWorkOrder } from '../../../dev/workOrders/fixtures';
import { createEntrySearch } from './entrySearch';

const CRACK = buildEntry(
  buildWorkOrder({
    title: 'Long crack',
    description: 'Near the café (north side)',
    lat: 47,
  }),
);
const ENTRIES = [CRACK, buildEntry(buildWorkOrder({ title: 'Sign down' }))];
const searchEntries = createEntrySearch(({ lat }) =>
  lat === 47 ? 'Mühlstraße' : null,
);

test.each(['CRACK', ' cafe  long ', '(north'])(
  'finds an order by the text "%s"',
  searchText => {
    expect(searchEntries(ENTRIES, searchText)).toEqual([CRACK]);
  },
);

test.each(['MÜHL', 'muhlstrasse'])(
  'finds an order by the road name "%s"',
  searchText => {
    expect(searchEntries(ENTRIES, searchText)).toEqual([CRACK]);
  },
);

test('requires every word', () => {
  expect(searchEntries(ENTRIES, 'crack sign')).toEqual([]);
});
