import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapViewProps } from './map';

export function UnavailableMapView({
  style,
  unavailableContent,
}: MapViewProps): ReactElement {
  return <View style={style}>{unavailableContent}</View>;
}
