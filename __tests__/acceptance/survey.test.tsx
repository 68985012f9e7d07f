import { computeDistanceM, offsetPosition } from '@kerbline/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAdminClient } from '../../dev/backend/adminClient';
import { fetchSignInCode } from '../../dev/backend/inboxClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { TOWN_CENTER } from '../../dev/world/town';
import { listInspections } from '../../src/services/inspections/inspections';
import { pressButton } from '../support/controlActions';
import { launchPhone, renderApp } from '../support/renderApp';
import {
  addInspection,
  recordInspection,
  startRecording,
} from '../support/surveyActions';

/** Covers the cold start of a function and of the models. */
const SERVER_TIMEOUT = { timeout: 90_000 };

const admin = createAdminClient();
afterAll(() => admin.close());

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(admin.firestore);
});

const getInspection = phone =>
  listInspections(phone.user.inspections.store.getState())[0];

function renderOnMobileData() {
  return renderApp(organisation.owner, {
    beforeLaunch: phone => phone.setConnection('cellular'),
  });
}

async function readServerInspections() {
  const { docs } = await admin.firestore
    .collection('inspections')
    .where('orgId', '==', organisation.orgId)
    .get();
  return docs.map(snapshot => snapshot.data());
}

function waitForConfirmation(phone) {
  return waitFor(
    () => expect(getInspection(phone).uploadedAt).toBeDefined(),
    SERVER_TIMEOUT,
  );
}

async function switchUser({ services: { session } }, { email }) {
  await session.signOut();
  await session.requestCode(email, 'en');
  await session.signIn(email, await fetchSignInCode(admin.addresses, email));
}

/** Lets three transfers finish and holds the next ones until the returned function is called. */
function holdTransfersAfterThree({ platform: { transfer } }) {
  const { sendBytes } = transfer;
  let releaseTransfers;
  const released = new Promise(resolve => (releaseTransfers = resolve));
  let startedCount = 0;
  transfer.sendBytes = async (request, bytes) => {
    if (++startedCount > 3) {
      await released;
    }
    return sendBytes(request, bytes);
  };
  return releaseTransfers;
}

test('check 1: a straight 400 m drive at 30 km/h gives 100 ±1 captures about 4 m apart', async () => {
  const phone = await renderOnMobileData();
  phone.vehicle.accuracyM = null;
  await pressButton('Start');
  await screen.findByRole('button', { name: 'Stop' });
  phone.clock.isPaused = true;
  const speedMps = 30 / 3.6;

  for (let second = 0; second <= 48; second++) {
    await phone.clock.advanceBy(1000);
    phone.platform.location.emitFix({
      ...offsetPosition(TOWN_CENTER, 90, second * speedMps),
      headingDeg: 90,
      speedMps,
    });
  }
  await pressButton('Stop');

  expect(
    await screen.findByText(/^400 m · (99|100|101) images$/),
  ).toBeVisible();
  const captures = phone.user.inspections.readCaptureChunk(
    getInspection(phone).id,
    0,
  );
  captures.slice(1).forEach((capture, index) => {
    expect(computeDistanceM(captures[index], capture)).toBeCloseTo(4, 1);
  });
});

test('check 2: standing still for 60 s adds no capture', async () => {
  const phone = await renderOnMobileData();
  await startRecording();
  await phone.drive(40);
  await phone.park();
  const { photoCount } = phone.platform.camera;

  await phone.park(60_000);

  expect(photoCount).toBeGreaterThan(0);
  expect(phone.platform.camera.photoCount).toBe(photoCount);
  expect(await screen.findByLabelText(`Images ${photoCount}`)).toBeVisible();
});

test('check 3: on mobile data the header shows "Waiting for Wi-Fi" and nothing uploads', async () => {
  const phone = await renderOnMobileData();
  await recordInspection(phone, 25);

  phone.restartApp();
  await phone.park(60_000);

  expect(await screen.findByText('Waiting for Wi-Fi')).toBeVisible();
  expect(await readServerInspections()).toEqual([]);
  expect(phone.platform.transfer.requestCount).toBe(0);
});

test('check 4: on Wi-Fi the progress bar climbs and the status ends uploaded', async () => {
  const phone = await renderOnMobileData();
  await recordInspection(phone, 25);
  const releaseTransfers = holdTransfersAfterThree(phone);
  const statuses = new Set();
  phone.user.inspections.store.subscribe(() =>
    statuses.add(getInspection(phone).status),
  );

  phone.setConnection('wifi');

  await screen.findByText('3 of 6 images, 50%', {}, SERVER_TIMEOUT);
  expect(screen.getByLabelText('Upload progress')).toHaveAccessibilityValue({
    now: 50,
  });
  releaseTransfers();
  await waitForConfirmation(phone);
  expect([...statuses].slice(0, 2)).toEqual(['uploading', 'uploaded']);
  expect(await readServerInspections()).toMatchObject([
    { uploadedCount: 6, lostCount: 0 },
  ]);
});

test('check 5: the upload pauses in the background and resumes without sending a capture twice', async () => {
  const phone = await renderOnMobileData();
  await recordInspection(phone, 25);
  const releaseTransfers = holdTransfersAfterThree(phone);
  phone.setConnection('wifi');
  await screen.findByText('3 of 6 images, 50%', {}, SERVER_TIMEOUT);

  phone.setForeground(false);
  releaseTransfers();
  await phone.park(60_000);

  expect(await screen.findByText('Open app to continue')).toBeVisible();
  expect(phone.platform.transfer.sentUrls).toHaveLength(3);

  phone.setForeground(true);

  await waitForConfirmation(phone);
  expect(phone.platform.transfer.sentUrls).toHaveLength(6);
});

test('check 12: without camera permission, Start shows a blocking card with "Open Settings"', async () => {
  const phone = await renderApp(organisation.owner, {
    beforeLaunch: ({ platform }) =>
      platform.permissions.setStatus('camera', 'denied'),
  });

  await pressButton('Start');
  await pressButton('Open Settings');

  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(phone.platform.permissions.openSettingsCount).toBe(1);
  expect(phone.user.recorder.store.getState().recording).toBeNull();
});

test('a new installation lists the earlier inspection and follows it to Analyzed', async () => {
  const oldPhone = await launchPhone(organisation.owner);
  addInspection(oldPhone, 1, { name: 'North district' });
  await waitForConfirmation(oldPhone);

  await renderOnMobileData();
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));

  expect(
    await screen.findByLabelText(
      /^North district, .*, Analyzed$/,
      {},
      SERVER_TIMEOUT,
    ),
  ).toBeVisible();
});

test("another user neither sees nor sends the first user's queue, which is intact on return", async () => {
  const phone = await renderOnMobileData();
  addInspection(phone, 1);

  await switchUser(phone, organisation.colleague);
  phone.setConnection('wifi');
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));

  expect(await screen.findByText(/^No inspections yet/)).toBeVisible();
  expect(await readServerInspections()).toEqual([]);

  await switchUser(phone, organisation.owner);

  await waitForConfirmation(phone);
  expect(await readServerInspections()).toMatchObject([
    { userId: organisation.owner.userId, uploadedCount: 1 },
  ]);
});
