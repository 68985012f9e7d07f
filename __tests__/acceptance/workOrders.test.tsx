import { offsetPosition } from '@kerbline/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { buildSampleJpeg } from '../../dev/fakes/sampleJpeg';
import { editWorkOrderAsWebSystem } from '../../dev/seed/workOrders';
import { CITY_CENTER } from '../../dev/workOrders/fixtures';
import { lightColors } from '../../src/theme';
import {
  fillField,
  pressButton,
  pressControl,
} from '../support/controlActions';
import { launchPhone, renderApp } from '../support/renderApp';
import { storeWorkOrder } from '../support/storeWorkOrder';
import {
  listShownTitles,
  openWorkOrder,
  openWorkOrdersTab,
} from '../support/workOrderActions';

/** Covers a function's cold start in the emulator. */
const SERVER_WAIT = { timeout: 60_000, interval: 200 };

const { firestore, objectStore, close } = createAdminClient();
afterAll(close);

const readOrder = async id =>
  (await firestore.doc(`workOrders/${id}`).get()).data();
const findText = text => screen.findByText(text, {}, SERVER_WAIT);

test('check 6: a new order appears in the list and as a pin on the map', async () => {
  const { owner } = await createTestOrganisation(firestore);
  const phone = await renderApp(owner);
  await openWorkOrdersTab();
  await findText('No work orders. Tap + to create one.');

  await pressButton('New work order');
  await fillField('Title', 'Pothole at bus stop');
  await pressControl('radio', 'High');
  await screen.findByLabelText('Adjust on a large map', {}, SERVER_WAIT);
  await pressButton('Save');

  expect(
    await screen.findByLabelText(
      /^Pothole at bus stop, High priority, .*Synced$/,
      {},
      SERVER_WAIT,
    ),
  ).toBeVisible();
  await pressControl('radio', 'Map');
  expect(
    await screen.findByLabelText('Pothole at bus stop, High priority, Open'),
  ).toBeVisible();
  const [{ order }] = phone.user.workOrders.getEntries();
  expect(await readOrder(order.id)).toMatchObject({
    title: 'Pothole at bus stop',
    priority: 'high',
    createdBy: owner.userId,
  });
});

test('check 7: filtering by high priority shows only high orders in List and Map', async () => {
  const { owner } = await createTestOrganisation(firestore);
  await Promise.all(
    (['low', 'high', 'urgent'] as const).map((priority, index) =>
      storeWorkOrder(firestore, owner, {
        title: `A ${priority} order`,
        priority,
        ...offsetPosition(CITY_CENTER, 90, 500 * index),
      }),
    ),
  );
  await renderApp(owner);
  await openWorkOrdersTab();
  await findText(/^3 orders/);

  await pressButton('Filter');
  await pressControl('checkbox', 'High');
  await pressButton('Show 1 order');

  expect(listShownTitles()).toEqual(['A high order']);
  await pressControl('radio', 'Map');
  await screen.findByLabelText('Map of work orders');
  expect(listShownTitles()).toEqual(['A high order']);
});

test('check 8: Mark Done offline shows a grey dot that turns green on Wi-Fi', async () => {
  const { owner } = await createTestOrganisation(firestore);
  const order = await storeWorkOrder(firestore, owner);
  const phone = await renderApp(owner);
  await openWorkOrdersTab();
  await openWorkOrder(order.title);
  phone.setConnection('none');

  await pressButton('Mark Done');
  await findText('Finish work order');
  await pressButton('Mark Done');

  await findText('Reopen');
  expect(screen.getByText('Done')).toBeVisible();
  expect(screen.getByTestId('sync-dot')).toHaveStyle({
    backgroundColor: lightColors.outlineStrong,
  });
  expect(await readOrder(order.id)).toMatchObject({ status: 'open' });

  phone.setConnection('wifi');

  await findText('Synced');
  expect(screen.getByTestId('sync-dot')).toHaveStyle({
    backgroundColor: lightColors.accent,
  });
  expect(await readOrder(order.id)).toMatchObject({ status: 'done' });
});

test.each([
  ['Keep mine', 'My title'],
  ['Keep server', 'Their title'],
])(
  'check 9: editing an order with a newer server version offers "%s"',
  async (choice, expectedTitle) => {
    const { owner, admin } = await createTestOrganisation(firestore);
    const order = await storeWorkOrder(firestore, owner);
    const phone = await renderApp(owner);
    await openWorkOrdersTab();
    await openWorkOrder(order.title);
    phone.setConnection('none');
    await editWorkOrderAsWebSystem(firestore, order.id, admin.userId, {
      title: 'Their title',
      priority: 'urgent',
    });
    await pressButton('Edit');
    await fillField('Title', 'My title');
    await pressButton('Save');
    await findText('Not sent');

    phone.setConnection('wifi');
    await findText('Their title');
    await pressButton(choice);

    await findText('Synced');
    expect(await readOrder(order.id)).toMatchObject({
      title: expectedTitle,
      priority: 'urgent',
    });
  },
);

test('the conflict prompt names a change to another field', async () => {
  const { owner, admin } = await createTestOrganisation(firestore);
  const order = await storeWorkOrder(firestore, owner);
  const phone = await renderApp(owner);
  await openWorkOrdersTab();
  await findText('Synced');
  phone.setConnection('none');
  phone.user.workOrders.startWork(order.id);
  await editWorkOrderAsWebSystem(firestore, order.id, admin.userId, {
    priority: 'urgent',
  });

  phone.setConnection('wifi');

  expect(
    await findText('Priority changed from Medium to Urgent'),
  ).toBeOnTheScreen();
});

test('a colleague’s completion reaches the owner with its photo, and the history records it', async () => {
  const { owner, colleague } = await createTestOrganisation(firestore);
  const order = await storeWorkOrder(firestore, owner);
  const ownerPhone = await launchPhone(owner);
  const phone = await renderApp(colleague);
  const photo = buildSampleJpeg(1);
  phone.platform.photos.selection = [photo];
  await openWorkOrdersTab();
  await openWorkOrder(order.title);

  await pressButton('Mark Done');
  await fillField('Completion note', 'Filled and sealed');
  await pressButton('Choose from library');
  await screen.findByLabelText('Remove photo 1');
  await pressButton('Mark Done');

  const getOwnersCopy = () =>
    ownerPhone.user.workOrders.getEntry(order.id)?.order;
  await waitFor(
    () =>
      expect(getOwnersCopy()).toMatchObject({
        completionNote: 'Filled and sealed',
        completedBy: colleague.userId,
      }),
    SERVER_WAIT,
  );
  await findText('Synced');
  expect([
    ...(await objectStore.getObject(getOwnersCopy().completionPhotoKey)),
  ]).toEqual([...photo]);
  expect(await findText(/^Olivia Owens · /)).toBeVisible();
  expect(await findText('Marked as done')).toBeVisible();
});
