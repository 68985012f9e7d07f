import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../__tests__/support/controlActions';
import { moveMap, pressMap } from '../../../../__tests__/support/mapActions';
import {
  DAMAGED_SEQ,
  findPreview,
  openDamage,
  openInspection,
  route,
  sample,
} from '../../../../__tests__/support/resultActions';

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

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
