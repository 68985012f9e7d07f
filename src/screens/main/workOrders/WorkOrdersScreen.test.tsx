import { offsetPosition } from '@kerbline/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import {
  listShownTitles,
  openWorkOrder,
  openWorkOrdersTab,
} from '../../../../__tests__/support/workOrderActions';
import {
  ADMIN,
  buildWorkOrder,
  CITY_CENTER,
  COLLEAGUE,
  generateCityOrders,
  OWNER,
} from '../../../../dev/workOrders/fixtures';
import {
  addEdit,
  buildSyncedRecord,
} from '../../../services/workOrders/workOrderRecord';
import { writeRecord } from '../../../store/storedRecord';

const buildRecord = (title, distanceM, overrides = {}) =>
  buildSyncedRecord(
    buildWorkOrder({
      id: title,
      title,
      ...offsetPosition(CITY_CENTER, 90, distanceM),
      ...overrides,
    }),
  );

const RECORDS = [
  buildRecord('Drain', 50, { priority: 'low', createdAt: 2 }),
  buildRecord('Sign', 400, { priority: 'urgent', createdAt: 1 }),
  buildRecord('Hedge', 900, { priority: 'high', createdAt: 3 }),
];

async function openTab(records = RECORDS, profile = OWNER) {
  const phone = await renderOfflineApp({
    profile,
    beforeLaunch({ platform, vehicle }) {
      vehicle.accuracyM = null;
      const storage = platform.storage.openStorage(
        `${profile.orgId}.${profile.userId}.workOrders`,
      );
      records.forEach(record => writeRecord(storage, record.base.id, record));
    },
  });
  await openWorkOrdersTab();
  return phone;
}

const waitForTitles = expectedTitles =>
  waitFor(() => expect(listShownTitles()).toEqual(expectedTitles));

describe('list', () => {
  test('does not claim to be empty while it has never synced', async () => {
    await openTab([]);

    expect(await screen.findByText('You are offline')).toBeVisible();
  });

  test('sorts by distance once the position is known', async () => {
    const phone = await openTab();
    await screen.findByText('3 orders · newest first');

    await waitFor(() => {
      phone.platform.location.emitFix(CITY_CENTER);
      screen.getByText('3 orders · nearest first');
    });

    expect(listShownTitles()).toEqual(['Drain', 'Sign', 'Hedge']);
  });

  test('sorts by priority on request', async () => {
    await openTab();

    await pressButton(/^3 orders/);
    await pressControl('radio', 'Priority');

    await waitForTitles(['Sign', 'Hedge', 'Drain']);
  });

  test('rows do not reorder under the finger', async () => {
    const phone = await openTab();
    const list = await screen.findByTestId('work-order-list');

    fireEvent(list, 'touchStart');
    act(() => phone.user.workOrders.markDone('Hedge'));
    expect(listShownTitles()).toEqual(['Hedge', 'Drain', 'Sign']);
    fireEvent(list, 'touchEnd');

    await waitForTitles(['Drain', 'Sign', 'Hedge']);
  });

  test('search narrows the rows', async () => {
    await openTab();

    await pressButton('Search');
    await fillField('Search work orders', 'dra');

    await waitForTitles(['Drain']);
  });

  test('a search without a match offers to show all orders', async () => {
    await openTab();
    await pressButton('Search');
    await fillField('Search work orders', 'tunnel');

    await pressButton('Show all orders');

    expect(await screen.findByText(/^3 orders/)).toBeVisible();
  });

  test('the filter survives a restart', async () => {
    const phone = await openTab();
    await pressButton('Filter');
    await pressControl('checkbox', 'Urgent');

    act(() => phone.restartApp());
    await openWorkOrdersTab();

    await waitForTitles(['Sign']);
  });
});

describe('map', () => {
  test('orders at one point open as a list', async () => {
    await openTab([
      buildRecord('Drain', 0),
      buildRecord('Sign', 0, { priority: 'urgent' }),
    ]);
    await pressControl('radio', 'Map');

    await pressButton('2 orders, highest priority Urgent');

    await waitForTitles(['Sign', 'Drain']);
  });

  test('renders at most 150 markers for 8,368 orders', async () => {
    await openTab(generateCityOrders(8368).map(buildSyncedRecord));
    await screen.findByText(/^8,368 orders/, {}, { timeout: 60_000 });
    await pressControl('radio', 'Map');

    const markerCounts = [10, 12, 14, 16].map(zoom => {
      fireEvent(screen.getByTestId('map'), 'move', {
        center: CITY_CENTER,
        zoom,
      });
      return screen.getAllByTestId('map-marker').length;
    });

    expect(Math.max(...markerCounts)).toBeLessThanOrEqual(150);
  });
});

describe('detail', () => {
  test.each([
    ['owner', OWNER, ['Edit', 'Start work', 'Mark Done']],
    ['colleague', COLLEAGUE, ['Start work', 'Mark Done']],
    ['admin', ADMIN, ['Edit', 'Start work', 'Mark Done', 'Delete work order']],
  ])(
    'offers the %s only the permitted actions',
    async (_, profile, expectedLabels) => {
      await openTab(RECORDS, profile);

      await openWorkOrder('Drain');

      const labels = [
        'Edit',
        'Start work',
        'Mark Done',
        'Reopen',
        'Delete work order',
      ];
      expect(labels.filter(label => screen.queryByLabelText(label))).toEqual(
        expectedLabels,
      );
    },
  );

  test.each([
    ['Start work', 'open', 'In progress'],
    ['Reopen', 'done', 'Open'],
  ])('"%s" changes the status', async (label, status, expectedStatus) => {
    await openTab([buildRecord('Drain', 0, { status })]);
    await openWorkOrder('Drain');

    await pressButton(label);

    expect(await screen.findByText(expectedStatus)).toBeVisible();
  });

  test('says so when the open order is deleted meanwhile', async () => {
    const phone = await openTab(RECORDS, ADMIN);
    await openWorkOrder('Drain');

    phone.user.workOrders.deleteWorkOrder('Drain');

    expect(
      await screen.findByText('This order is no longer here'),
    ).toBeVisible();
  });

  test('deletes an order after a confirmation', async () => {
    await openTab(RECORDS, ADMIN);
    await openWorkOrder('Drain');

    await pressButton('Delete work order');
    await pressButton('Delete');

    await waitForTitles(['Hedge', 'Sign']);
  });
});

describe('a refused edit', () => {
  const refusedRecord = {
    ...addEdit(RECORDS[0], { changes: { title: 'Mine' }, editedAt: 5 }, 1),
    blockReason: 'forbidden',
  };

  test('shows its reason on the row', async () => {
    await openTab([refusedRecord]);

    expect(
      await screen.findByText('You are not allowed to make this change.'),
    ).toBeVisible();
  });

  test('is kept until the user discards it', async () => {
    await openTab([refusedRecord]);
    await openWorkOrder('Mine');

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByRole('heading', { name: 'Drain' })).toBeVisible();
  });
});
