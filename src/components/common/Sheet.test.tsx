import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/controlActions';
import { pairButton } from '../../../__tests__/support/handsFreeActions';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';

async function renderSettings() {
  const phone = await pairButton(await renderOfflineApp());
  await pressButton('Settings');
  return phone;
}

async function openSheet() {
  await pressButton(/^Map style/);
  return screen.findByRole('radio', { name: 'Satellite' });
}

/** The library reports the end of a swipe or a backdrop press through `onClose`. */
function swipeSheetDown() {
  act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onClose());
}

test('opens again after the user has swiped it down', async () => {
  await renderSettings();
  await openSheet();
  swipeSheetDown();

  expect(await openSheet()).toBeOnTheScreen();
});

test('hides the screen behind it from screen readers', async () => {
  await renderSettings();

  await openSheet();

  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();
});

test('returns the screen to screen readers when Back closes it', async () => {
  const phone = await renderSettings();
  await openSheet();

  phone.platform.backButton.pressBack();

  expect(
    await screen.findByRole('heading', { name: 'Settings' }),
  ).toBeVisible();
});

test('does not cover the editor that the Bluetooth button opens', async () => {
  const phone = await renderSettings();
  await openSheet();

  phone.platform.hardwareKeys.pressKey();

  expect(
    await screen.findByRole('heading', { name: 'New work order' }),
  ).toBeVisible();
});
