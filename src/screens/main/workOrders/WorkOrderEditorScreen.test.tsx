import { offsetPosition } from '@kerbline/contract';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  fillField,
  pressButton,
} from '../../../../__tests__/support/controlActions';
import {
  emitFixAtSite,
  openEditorAtSite,
  openTabWithoutGps,
  saveOrder,
  SITE,
} from '../../../../__tests__/support/editorActions';
import {
  listOrders,
  openWorkOrder,
  openWorkOrdersTab,
} from '../../../../__tests__/support/workOrderActions';
import { buildSampleJpeg } from '../../../../dev/fakes/sampleJpeg';

test('a missing title is reported beside the field', async () => {
  const phone = await openEditorAtSite();

  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeVisible();
  expect(listOrders(phone)).toEqual([]);
});

test('an overlong title is reported and not cut', async () => {
  await openEditorAtSite();

  await fillField('Title', 'x'.repeat(81));

  expect(
    await screen.findByText('Shorten this to 80 characters.'),
  ).toBeVisible();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(81));
});

test('a new order keeps the position at which the editor opened', async () => {
  const phone = await openEditorAtSite();
  phone.platform.location.emitFix({
    ...offsetPosition(SITE, 0, 300),
    accuracyM: 3,
  });
  await fillField('Title', 'Pothole');

  await saveOrder();

  expect(listOrders(phone)).toMatchObject([SITE]);
});

test('a new order ignores a cached fix from the previous site', async () => {
  const phone = await openTabWithoutGps();
  const { location } = phone.platform;
  const watchPosition = location.watchPosition.bind(location);
  jest.spyOn(location, 'watchPosition').mockImplementation(onFix => {
    const stopWatching = watchPosition(onFix);
    location.emitFix({
      ...offsetPosition(SITE, 0, 3000),
      timestampMs: phone.clock.now() - 600_000,
    });
    return stopWatching;
  });
  await pressButton('New work order');
  await fillField('Title', 'Pothole');
  await screen.findByText('Waiting for GPS');
  await emitFixAtSite(phone);

  await saveOrder();

  expect(listOrders(phone)).toMatchObject([SITE]);
});

describe('dragging the pin', () => {
  const isFormScrollable = () =>
    screen
      .UNSAFE_getAllByType(ScrollView)
      .every(view => view.props.scrollEnabled !== false);

  test('moves the order', async () => {
    const phone = await openEditorAtSite();
    await fillField('Title', 'Pothole');
    const expectedPosition = offsetPosition(SITE, 90, 30);

    fireEvent(screen.getByTestId('map-marker'), 'dragEnd', expectedPosition);
    await saveOrder();

    expect(listOrders(phone)).toMatchObject([expectedPosition]);
  });

  test('keeps the form from scrolling until the pin is dropped', async () => {
    await openEditorAtSite();

    fireEvent(screen.getByTestId('map-marker'), 'dragStart');
    expect(isFormScrollable()).toBe(false);

    fireEvent(screen.getByTestId('map-marker'), 'dragEnd', SITE);
    expect(isFormScrollable()).toBe(true);
  });
});

test('a double tap on Save creates one order', async () => {
  const phone = await openEditorAtSite();
  await fillField('Title', 'Pothole');

  fireEvent.press(screen.getByLabelText('Save'));
  fireEvent.press(screen.getByLabelText('Save'));

  await screen.findByText('1 order not sent');
  expect(listOrders(phone)).toHaveLength(1);
});

describe('without location permission', () => {
  async function openEditor() {
    const phone = await openTabWithoutGps(({ platform }) =>
      platform.permissions.setStatus('location', 'denied'),
    );
    await pressButton('New work order');
    await fillField('Title', 'Pothole');
    return phone;
  }

  test('Save asks for a location', async () => {
    await openEditor();

    await pressButton('Save');

    expect(
      await screen.findByText('Set the location on the map.'),
    ).toBeVisible();
  });

  test('the pin is placed by a tap and moved by a drag', async () => {
    const phone = await openEditor();
    await pressButton(/Set on map/);

    fireEvent(await screen.findByTestId('map'), 'mapPress', {
      lat: 47,
      lng: 9,
    });
    fireEvent(screen.getByTestId('map-marker'), 'dragEnd', SITE);
    await pressButton('Use this location');
    await saveOrder();

    expect(listOrders(phone)).toMatchObject([
      { ...SITE, title: 'Pothole', needsPlacement: false },
    ]);
  });
});

test('a draft survives an app kill', async () => {
  const phone = await openEditorAtSite();
  phone.platform.photos.selection = [buildSampleJpeg(0)];
  await fillField('Title', 'Half typed');
  await pressButton('Choose from library');
  await screen.findByText('1 of 5');

  phone.restartApp();
  await openWorkOrdersTab();
  await pressButton('Continue');
  await saveOrder();

  expect(listOrders(phone)).toMatchObject([
    { ...SITE, title: 'Half typed', photoKeys: [expect.any(String)] },
  ]);
  expect(screen.queryByText('Unsaved draft')).toBeNull();
});

describe('leaving', () => {
  test('without changes does not ask', async () => {
    await openEditorAtSite();

    await pressButton('Back');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('with changes asks first', async () => {
    await openEditorAtSite();
    await fillField('Title', 'Half typed');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half typed');
  });

  test('and discarding leaves no draft', async () => {
    const phone = await openEditorAtSite();
    await fillField('Title', 'Half typed');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(screen.queryByLabelText('Title')).toBeNull();
    expect(phone.user.workOrders.drafts.store.getState().drafts).toEqual([]);
  });
});

test('points out an open order of the same category within 25 m before saving', async () => {
  const phone = await openEditorAtSite();
  phone.user.workOrders.createWorkOrder({
    title: 'Earlier report',
    category: 'pothole',
    ...offsetPosition(SITE, 0, 20),
  });
  await fillField('Title', 'Pothole');
  await screen.findByText(/^“Earlier report” is still open, 20\sm from/);

  await pressButton('Save');
  await screen.findByText('Save anyway');
  expect(listOrders(phone)).toHaveLength(1);
  await pressButton('Save anyway');

  await waitFor(() => expect(listOrders(phone)).toHaveLength(2));
});

test('a failed save is shown and keeps the input', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const phone = await openEditorAtSite();
  phone.platform.process.isFailingWrites = true;
  await fillField('Title', 'Pothole');

  await pressButton('Save');

  expect(await screen.findByText(/^This could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Pothole');
  warn.mockRestore();
});

test('saving keeps a field that changed while the editor was open', async () => {
  const phone = await openTabWithoutGps();
  const id = phone.user.workOrders.createWorkOrder({
    title: 'Pothole',
    category: 'pothole',
    ...SITE,
  });
  await openWorkOrder('Pothole');
  await pressButton('Edit');
  await fillField('Title', 'Deep pothole');

  phone.user.workOrders.editWorkOrder(id, { description: 'Added meanwhile' });
  await screen.findByDisplayValue('Added meanwhile');
  await saveOrder();

  expect(listOrders(phone)).toMatchObject([
    { title: 'Deep pothole', description: 'Added meanwhile' },
  ]);
});
