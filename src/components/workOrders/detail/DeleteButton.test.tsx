import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import {
  openWorkOrder,
  openWorkOrdersTab,
} from '../../../../__tests__/support/workOrderActions';
import { buildWorkOrder, OWNER } from '../../../../dev/workOrders/fixtures';
import { prepareMutation } from '../../../services/sync/syncTransitions';
import {
  addEdit,
  buildSyncedRecord,
  buildUnsentRecord,
} from '../../../services/workOrders/workOrderRecord';
import { writeRecord } from '../../../store/storedRecord';

const UNCONFIRMED_RECORD = prepareMutation(
  buildUnsentRecord(buildWorkOrder({ version: 0 })),
  'mutation',
);
const REFUSED_DELETION_RECORD = {
  ...addEdit(
    buildSyncedRecord(buildWorkOrder()),
    { changes: { deletedAt: 5 }, editedAt: 5 },
    1,
  ),
  blockReason: 'forbidden',
};

async function openRecord(record) {
  await renderOfflineApp({
    profile: OWNER,
    beforeLaunch({ platform }) {
      const storageId = `${OWNER.orgId}.${OWNER.userId}.workOrders`;
      writeRecord(platform.storage.openStorage(storageId), 'order', record);
    },
  });
  await openWorkOrdersTab();
  await openWorkOrder('Pothole');
}

test('warns that an unconfirmed order may come back', async () => {
  await openRecord(UNCONFIRMED_RECORD);

  await pressButton('Delete work order');

  expect(await screen.findByText(/it will come back/)).toBeOnTheScreen();
});

test('reports an unconfirmed order as removed from this phone only', async () => {
  await openRecord(UNCONFIRMED_RECORD);
  await pressButton('Delete work order');

  await pressButton('Delete');

  expect(await screen.findByText('Removed from this phone')).toBeOnTheScreen();
});

test('says why an order came back', async () => {
  await openRecord(REFUSED_DELETION_RECORD);

  expect(
    await screen.findByText('This order was not deleted'),
  ).toBeOnTheScreen();
});

test('"Keep order" makes the order usable again', async () => {
  await openRecord(REFUSED_DELETION_RECORD);

  await pressButton('Keep order');

  expect(
    await screen.findByRole('button', { name: 'Mark Done' }),
  ).toBeOnTheScreen();
});
