import { screen } from '@testing-library/react-native';
import type { SimulatedPhone } from '../../dev/simulator/SimulatedPhone';
import { pressButton, pressControl } from './controlActions';

export const openWorkOrdersTab = () => pressControl('tab', 'Work Orders');

/** Rows and pins are both labelled with the title, followed by the priority. */
export const openWorkOrder = (title: string) =>
  pressButton(new RegExp(`^${title}, \\w+ priority`));

export function listOrders(phone: SimulatedPhone) {
  return phone.user.workOrders.getEntries().map(entry => entry.order);
}

/** FlashList recycles its cells, so a row's position is its cell's `index` and not its order in the tree. */
function getRowIndex(element): number {
  return element ? (element.props.index ?? getRowIndex(element.parent)) : 0;
}

/** The titles of the list's rows from the top, or of the map's pins. */
export function listShownTitles(): string[] {
  return screen
    .queryAllByLabelText(/^[^,]+, (Low|Medium|High|Urgent) priority/)
    .sort((first, second) => getRowIndex(first) - getRowIndex(second))
    .map(element => element.props.accessibilityLabel.split(',')[0]);
}
