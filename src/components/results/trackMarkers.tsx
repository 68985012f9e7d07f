import type { GradeBand, LatLng } from '@kerbline/contract';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../platform/map/map';
import { GRADE_COLORS, lightColors, radii } from '../../theme';
import { Icon } from '../common';

const ENDPOINT_ICONS = { start: 'play', end: 'flag-checkered' } as const;

export function buildEndpointMarker(
  endpoint: 'start' | 'end',
  position: LatLng,
  accessibilityLabel: string,
): MapMarker {
  return {
    id: endpoint,
    position,
    accessibilityLabel,
    content: (
      <View style={styles.marker}>
        <Icon name={ENDPOINT_ICONS[endpoint]} size={10} color="onFill" />
      </View>
    ),
  };
}

export function buildImageMarker(
  band: GradeBand,
  position: LatLng,
  accessibilityLabel: string,
): MapMarker {
  return {
    id: `image-${band}`,
    position,
    accessibilityLabel,
    content: (
      <View
        style={[
          styles.marker,
          styles.image,
          { backgroundColor: GRADE_COLORS[band].fill },
        ]}
      />
    ),
  };
}

// Markers look the same in both themes.
const styles = StyleSheet.create({
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: lightColors.onFill,
    backgroundColor: lightColors.onSurface,
  },
  image: { width: 28, height: 28, borderWidth: 4 },
});
