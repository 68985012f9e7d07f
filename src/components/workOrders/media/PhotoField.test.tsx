import { fireEvent, screen } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../__tests__/support/controlActions';
import {
  openEditorAtSite,
  saveOrder,
} from '../../../../__tests__/support/editorActions';
import { listOrders } from '../../../../__tests__/support/workOrderActions';
import { buildSampleJpeg } from '../../../../dev/fakes/sampleJpeg';

test('a camera photo loses its metadata and joins the order', async () => {
  const phone = await openEditorAtSite();
  await fillField('Title', 'Pothole');

  await pressButton('Take photo');
  fireEvent.press(
    await screen.findByRole('button', { name: 'Capture', disabled: false }),
  );
  await screen.findByText('1 of 5');
  await saveOrder();

  expect(phone.platform.photos.strippedCount).toBe(1);
  expect(listOrders(phone)[0].photoKeys).toHaveLength(1);
});

test('takes at most five photos', async () => {
  const phone = await openEditorAtSite();
  phone.platform.photos.selection = Array.from({ length: 7 }, (_, index) =>
    buildSampleJpeg(index),
  );

  await pressButton('Choose from library');

  expect(await screen.findByText('5 of 5')).toBeVisible();
  expect(screen.queryByLabelText('Take photo')).toBeNull();
});

describe('the photo viewer', () => {
  beforeEach(async () => {
    const phone = await openEditorAtSite();
    phone.platform.photos.selection = [0, 1, 2].map(buildSampleJpeg);
    await pressButton('Choose from library');
    await screen.findByText('3 of 5');
    await pressButton('Open photo 2');
  });

  test('opens on the tapped photo', async () => {
    expect(await screen.findByText('Photo 2 of 3')).toBeVisible();
  });

  test('switches to the photo of a thumbnail', async () => {
    await pressControl('radio', 'Photo 3 of 3');

    expect(await screen.findByText('Photo 3 of 3')).toBeVisible();
  });
});
