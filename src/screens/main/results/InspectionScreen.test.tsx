import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import {
  listLineColors,
  moveMap,
  pressMap,
} from '../../../../__tests__/support/mapActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import { addInspection } from '../../../../__tests__/support/surveyActions';
import {
  buildFindings,
  buildSampleResults,
  buildSerpentineRoute,
} from '../../../../dev/fakes/sampleResults';
import { toNetworkInspection } from '../../../services/results/networkInspections';
import { GRADE_COLORS } from '../../../theme';

const BOX = { x: 0.3, y: 0.7, width: 0.4, height: 0.2 };
const DAMAGED_SEQ = 7;
const route = buildSerpentineRoute(100);
const sample = buildSampleResults({
  route,
  getFindings: odometerM =>
    buildFindings(
      odometerM === 4 * DAMAGED_SEQ
        ? [
            {
              className: 'pothole',
              confidence: 0.87,
              isPossible: false,
              box: BOX,
            },
            {
              className: 'sealed_crack',
              confidence: 0.4,
              isPossible: true,
              box: BOX,
            },
          ]
        : [],
    ),
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

async function openUploads() {
  fireEvent.press(await screen.findByRole('tab', { name: 'Uploads' }));
}

async function openInspection(segments = sample.segments) {
  const phone = await renderOfflineApp();
  const { inspections, results } = phone.user;
  const { mediaStore } = phone.services;
  jest.spyOn(results, 'loadSegments').mockResolvedValue(segments);
  jest
    .spyOn(results, 'loadRatings')
    .mockImplementation(async (_, { seqs }) =>
      sample.ratings.filter(({ seq }) => seqs.includes(seq)),
    );
  jest
    .spyOn(mediaStore, 'getPreviewUrl')
    .mockResolvedValue('https://media.test/first');
  jest.spyOn(mediaStore, 'remove').mockResolvedValue();
  phone.setConnection('cellular');
  inspections.applyServerCopy(sample.inspection);
  await openUploads();
  await pressButton(/^School routes, /);
  await screen.findByText('View images from the start');
  return phone;
}

async function openDamage() {
  const phone = await openInspection();
  moveMap(route.getPose(50), 15);
  pressMap(route.getPose(22));
  await findPreview();
  return phone;
}

function findPreview() {
  return screen.findByLabelText('Road image with faces and plates hidden');
}

describe('offline', () => {
  test('shows the capture points of an unsent inspection when zoomed in', async () => {
    const phone = await renderOfflineApp();
    const { id } = addInspection(phone, 10, { name: 'Unsent' });
    await openUploads();
    await pressButton(/^Unsent, /);
    await screen.findByText('Not rated yet');

    moveMap(phone.user.inspections.readCaptureChunk(id, 0)[5], 18);

    expect(await screen.findAllByTestId('map-circle')).toHaveLength(10);
  });

  test('shows the overview colours of an inspection that was never opened', async () => {
    (await renderOfflineApp()).user.inspections.applyServerCopy(
      sample.inspection,
    );
    await openUploads();

    await pressButton(/^School routes, /);

    expect(
      await screen.findByText(/^Detailed grades and images load/),
    ).toBeOnTheScreen();
    expect(listLineColors()).toContain(GRADE_COLORS[1].fill);
  });
});

describe('a colleague’s inspection', () => {
  async function openFromNetworkMap(loadInspection) {
    const phone = await renderOfflineApp();
    const { results, roadNetwork } = phone.user;
    const networkState = {
      ...roadNetwork.getState(),
      inspections: [toNetworkInspection(sample.inspection)],
    };
    jest.spyOn(roadNetwork, 'getState').mockReturnValue(networkState);
    jest.spyOn(results, 'loadInspection').mockImplementation(loadInspection);
    phone.setConnection('cellular');
    await openUploads();
    fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
    pressMap(route.getPose(50));
    await pressButton(/^Open School routes, /);
  }

  test('is reported when the server no longer has it', async () => {
    await openFromNetworkMap(async () => null);

    expect(await screen.findByText('Inspection not found')).toBeOnTheScreen();
  });

  test('opens on "Try again" after a failed load', async () => {
    const loadInspection = jest.fn().mockRejectedValue(new Error('timeout'));
    await openFromNetworkMap(loadInspection);
    await screen.findByText('The inspection did not load');
    loadInspection.mockResolvedValue(sample.inspection);

    await pressButton('Try again');

    expect(await screen.findByText('Road condition')).toBeOnTheScreen();
  });
});

test('a tap on the track opens the image with the worst damage of that segment', async () => {
  await openDamage();

  expect(screen.getByText('image 3 of 5')).toBeOnTheScreen();
  expect(
    screen.getByRole('radio', { name: /^Pothole, 87% sure, Severity/ }),
  ).toBeChecked();
});

test('draws a box for each detection once the image has loaded', async () => {
  await openDamage();

  fireEvent(await findPreview(), 'load');

  expect(
    await screen.findAllByTestId('damage-box', { includeHiddenElements: true }),
  ).toHaveLength(2);
});

test('explains a segment without images', async () => {
  await openInspection(
    sample.segments.map((segment, index) =>
      index === 2 ? { ...segment, grade: null, seqs: [] } : segment,
    ),
  );
  moveMap(route.getPose(50), 15);

  pressMap(route.getPose(50));

  expect(await screen.findByText('No image of this segment')).toBeOnTheScreen();
});

test('steps to the next image', async () => {
  await openDamage();

  await pressButton('Next image');

  expect(screen.getByText('image 4 of 5')).toBeOnTheScreen();
  expect(screen.getByText('No damage found in this image')).toBeOnTheScreen();
});

test('requests a new link when the image does not load', async () => {
  const { mediaStore } = (await openDamage()).services;
  jest
    .mocked(mediaStore.getPreviewUrl)
    .mockResolvedValue('https://media.test/second');

  fireEvent(await findPreview(), 'error');

  expect(await findPreview()).toHaveProp('source', {
    uri: 'https://media.test/second',
  });
});

test('offers a retry when the new link fails too', async () => {
  await openDamage();
  fireEvent(await findPreview(), 'error');

  fireEvent(await findPreview(), 'error');

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('says so when an expired link cannot be renewed', async () => {
  const { mediaStore } = (await openDamage()).services;
  jest.mocked(mediaStore.getPreviewUrl).mockRejectedValue(new Error('timeout'));
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * 60_000);
  fireEvent.press(screen.getByRole('radio', { name: /^Sealed crack/ }));

  fireEvent(await findPreview(), 'error');

  expect(
    await screen.findByText('The image link has expired'),
  ).toBeOnTheScreen();
});

test('loads the image by itself when the connection returns', async () => {
  const phone = await openDamage();
  phone.setConnection('none');
  await pressButton('Previous image');
  await screen.findByText('The image loads once you are connected.');

  phone.setConnection('cellular');

  expect(await findPreview()).toBeOnTheScreen();
});

test('creates a work order from the selected damage and then links to it', async () => {
  const { workOrders } = (await openDamage()).user;
  const { lat, lng } = sample.ratings[1];

  fireEvent.press(
    screen.getByRole('radio', { name: /^Sealed crack \(possible\)/ }),
  );
  await pressButton('Create work order');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'Open work order' }),
  ).toBeOnTheScreen();
  expect(workOrders.getEntries()).toMatchObject([
    {
      order: {
        title: 'Sealed crack',
        category: 'crack',
        lat,
        lng,
        captureRef: { inspectionId: sample.inspection.id, seq: DAMAGED_SEQ },
      },
    },
  ]);
});

test('a reported image is withdrawn', async () => {
  const { mediaStore } = (await openDamage()).services;

  await pressButton('Report a face or plate');
  await pressButton('Withdraw image');

  expect(await screen.findByText('No image available')).toBeOnTheScreen();
  expect(mediaStore.remove).toHaveBeenCalledWith({
    inspectionId: sample.inspection.id,
    seq: DAMAGED_SEQ,
  });
});

test('says so when the withdrawal fails', async () => {
  const { mediaStore } = (await openDamage()).services;
  jest.mocked(mediaStore.remove).mockRejectedValue(new Error('timeout'));

  await pressButton('Report a face or plate');
  await pressButton('Withdraw image');

  expect(
    await screen.findByText('The image was not withdrawn'),
  ).toBeOnTheScreen();
});

test('shares the segments as GeoJSON', async () => {
  const { sharing } = (await openInspection()).platform;

  await pressButton('Export');
  await pressButton('GeoJSON');

  await waitFor(() =>
    expect(sharing.sharedFiles).toMatchObject([
      { mimeType: 'application/geo+json' },
    ]),
  );
});
