import BottomSheet from '@gorhom/bottom-sheet';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../__tests__/support/controlActions';
import { renderOfflineApp } from '../../../__tests__/support/renderApp';

async function openSheet() {
  await pressButton(/^Map style/);
  return screen.findByRole('radio', { name: 'Satellite' });
}

/** The library reports the end of a swipe or a backdrop press through `onClose`. */
function swipeSheetDown() {
  act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onClose());
}

test('opens again after the user has swiped it down', async () => {
  await renderOfflineApp();
  await pressButton('Settings');
  await openSheet();
  swipeSheetDown();

  expect(await openSheet()).toBeOnTheScreen();
});
