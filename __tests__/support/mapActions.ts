import type { LatLng } from '@kerbline/contract';
import { fireEvent, screen } from '@testing-library/react-native';

export function moveMap(center: LatLng, zoom: number) {
  fireEvent(screen.getByTestId('map'), 'move', { center, zoom });
}

export function pressMap(position: LatLng) {
  fireEvent(screen.getByTestId('map'), 'mapPress', position);
}

/** In drawing order. */
export function listLineColors(): string[] {
  return screen
    .queryAllByTestId('map-line')
    .map(({ props }) => props.line.color);
}

export function countMapOverlays() {
  return screen.getByTestId('map').children.length;
}
