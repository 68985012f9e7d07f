import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapHandle, MapMarker } from '../../../platform/map/map';
import { createStyleHook, radii } from '../../../theme';
import { ThemedMap } from '../../common';
import { buildStreetTarget } from './mapTargets';
import { buildPinMarker, type Pin } from './markers';

interface LocationPreviewProps extends Pick<
  MapMarker,
  'onDragStart' | 'onDragEnd'
> {
  pin: Pin;
  height: number;
  onPress?(): void;
}

/** A small map that stays centred on `pin`. It does not pan, so the screen scrolls over it. */
export function LocationPreview({
  pin,
  height,
  onPress,
  ...dragHandlers
}: LocationPreviewProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const mapRef = useRef<MapHandle>(null);
  const { lat, lng } = pin;

  useEffect(() => {
    mapRef.current?.moveTo(buildStreetTarget({ lat, lng }));
  }, [lat, lng]);

  return (
    <View style={[styles.frame, { height }]}>
      <ThemedMap
        ref={mapRef}
        isInteractive={false}
        accessibilityLabel={t('detail.mapLabel')}
        initialTarget={buildStreetTarget(pin)}
        markers={[
          {
            ...buildPinMarker('pin', pin, {}),
            ...dragHandlers,
            onPress,
            accessibilityLabel: t('picker.pin'),
          },
        ]}
        onPress={onPress}
        style={styles.map}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    frame: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.outline,
      overflow: 'hidden',
    },
    map: { flex: 1 },
  }),
);
