import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import {
  listLineColors,
  moveMap,
  pressMap,
} from '../../../../__tests__/support/mapActions';
import { renderOfflineApp } from '../../../../__tests__/support/renderApp';
import {
  openInspection,
  openUploads,
  route,
  sample,
} from '../../../../__tests__/support/resultActions';
import { addInspection } from '../../../../__tests__/support/surveyActions';
import { toNetworkInspection } from '../../../services/results/networkInspections';
import { GRADE_COLORS } from '../../../theme';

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

test('Retry queues a failed inspection again', async () => {
  addInspection(await renderOfflineApp(), 3, {
    name: 'North',
    status: 'failed',
  });
  await openUploads();
  await pressButton(/^North, /);
  await screen.findByText('The upload stopped');

  await pressButton('Retry');

  expect(await screen.findByText('Not rated yet')).toBeOnTheScreen();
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
