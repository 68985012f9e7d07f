import { offsetPosition } from '@kerbline/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import {
  buildSampleResults,
  buildSerpentineRoute,
} from '../../dev/fakes/sampleResults';
import { seedRoads } from '../../dev/seed/roads';
import { storeSampleResults } from '../../dev/seed/storeSampleResults';
import { renderFrame } from '../../dev/world/frames/renderFrame';
import { getTownLoop, TOWN_CENTER } from '../../dev/world/town';
import { pressButton } from '../support/controlActions';
import { countMapOverlays, moveMap, pressMap } from '../support/mapActions';
import { renderApp } from '../support/renderApp';
import { recordInspection } from '../support/surveyActions';

// The real SDK, with its reads recorded.
jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  return {
    ...firestore,
    getDocFromServer: jest.fn(firestore.getDocFromServer),
    getDocsFromServer: jest.fn(firestore.getDocsFromServer),
  };
});

/** Covers the cold start of a function and of the models. */
const SERVER_TIMEOUT = { timeout: 180_000, interval: 500 };
/** Positions on the generated road with cracks or potholes close ahead. */
const DAMAGED_FRAME_POSITIONS_M = [84, 104, 124, 144, 148];

const admin = createAdminClient();
afterAll(() => admin.close());

let organisation;

beforeEach(async () => {
  organisation = await createTestOrganisation(admin.firestore);
  jest.clearAllMocks();
});

async function countDocumentReads() {
  const requests = [getDocFromServer, getDocsFromServer].flatMap(
    read => jest.mocked(read).mock.results,
  );
  const snapshots = await Promise.all(requests.map(({ value }) => value));
  return snapshots.reduce((sum, { size = 1 }) => sum + Math.max(1, size), 0);
}

async function openTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

test(
  "a drive's damage becomes a work order that a colleague marks as done",
  async () => {
    const { orgId, owner, colleague } = organisation;
    await seedRoads({
      firestore: admin.firestore,
      organisation: { id: orgId },
    });
    const frames = await Promise.all(
      DAMAGED_FRAME_POSITIONS_M.map(renderFrame),
    );
    const driverPhone = await renderApp(owner);
    driverPhone.platform.camera.frameSource = index =>
      frames[index % frames.length];
    await screen.findByText('High Street');
    await recordInspection(driverPhone, 18);
    await pressButton(/^High Street, /);
    await screen.findByText('View images from the start', {}, SERVER_TIMEOUT);

    moveMap(TOWN_CENTER, 15);
    pressMap(getTownLoop().getPose(10));
    await screen.findAllByText(/% sure$/);
    await pressButton('Create work order');
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Open work order' });
    await screen.unmountAsync();

    await renderApp(colleague);
    await openTab('Work Orders');
    await pressButton(/ on High Street, /);
    await pressButton('Mark Done');
    await screen.findByPlaceholderText('What was done?');
    await pressButton('Mark Done');

    await waitFor(
      () =>
        expect(driverPhone.user.workOrders.getEntries()).toMatchObject([
          {
            order: {
              status: 'done',
              completedBy: colleague.userId,
              captureRef: { seq: expect.any(Number) },
              defectId: expect.any(String),
            },
          },
        ]),
      SERVER_TIMEOUT,
    );
  },
  2 * SERVER_TIMEOUT.timeout,
);

describe('a 120 km inspection', () => {
  const route = buildSerpentineRoute(120_000);
  const { inspection, segmentChunks } = buildSampleResults({ route });

  beforeEach(async () => {
    const { orgId, userId } = organisation.owner;
    await storeSampleResults(admin.firestore, [
      {
        inspection: { ...inspection, id: orgId, orgId, userId },
        segmentChunks,
        ratings: [],
      },
    ]);
    await renderApp(organisation.owner);
    await openTab('Uploads');
    await pressButton(/^School routes, /);
    await screen.findByText('View images from the start');
  });

  test('opens with at most 150 document reads', async () => {
    const readCount = await countDocumentReads();

    expect(readCount).toBeGreaterThanOrEqual(segmentChunks.length);
    expect(readCount).toBeLessThanOrEqual(150);
  });

  test('has at most 300 map overlays at any zoom', () => {
    const overlayCounts = [8, 12, 14, 15, 16, 17, 17.5, 20].map(zoom => {
      moveMap(route.getPose(60_000), zoom);
      return countMapOverlays();
    });

    expect(Math.max(...overlayCounts)).toBeLessThanOrEqual(300);
  });
});

describe('the network map of 500 inspections', () => {
  beforeEach(async () => {
    const { orgId, userId } = organisation.colleague;
    const samples = Array.from({ length: 500 }, (_, index) => {
      const route = buildSerpentineRoute(
        200,
        offsetPosition(TOWN_CENTER, 0, 30 * index),
      );
      const { inspection } = buildSampleResults({
        id: `${orgId}-${index}`,
        startedAt: Date.now() - index * 3_600_000,
        orgId,
        userId,
        route,
      });
      return { inspection, segmentChunks: [], ratings: [] };
    });
    await storeSampleResults(admin.firestore, samples);
  });

  async function openNetworkMap() {
    const phone = await renderApp(organisation.owner, {
      beforeLaunch: newPhone => newPhone.setConnection('cellular'),
    });
    await openTab('Uploads');
    fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
    await screen.findByText('Load older');
    return phone;
  }

  test('opens with at most 150 document reads', async () => {
    await openNetworkMap();

    expect(await countDocumentReads()).toBeLessThanOrEqual(150);
  });

  test('has at most 300 overlays once all are loaded', async () => {
    const { roadNetwork } = (await openNetworkMap()).user;

    while (roadNetwork.getState().olderCursor) {
      await roadNetwork.loadOlder();
    }
    moveMap(TOWN_CENTER, 9);

    expect(roadNetwork.getState().inspections).toHaveLength(500);
    expect(await screen.findByText('Zoom in to see every road')).toBeVisible();
    expect(countMapOverlays()).toBeLessThanOrEqual(300);
  });
});
