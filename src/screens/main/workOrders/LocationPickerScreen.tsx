import type { LatLng } from '@kerbline/contract';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  NavigationBar,
  RoundButton,
  Screen,
  ThemedMap,
  Typography,
} from '../../../components/common';
import {
  buildAreaTarget,
  buildOrdersTarget,
  buildStreetTarget,
} from '../../../components/workOrders/map/mapTargets';
import {
  buildPinMarker,
  buildUserMarkers,
} from '../../../components/workOrders/map/markers';
import { usePositionRequest } from '../../../components/workOrders/map/usePositionRequest';
import { useUserServices } from '../../../hooks/useServices';
import { useUserPosition } from '../../../hooks/useUserPosition';
import type { MapHandle } from '../../../platform/map/map';
import { createStyleHook, radii, spacing } from '../../../theme';
import type { RootScreenProps } from '../../../types/navigation';

export function LocationPickerScreen({
  navigation,
  route,
}: RootScreenProps<'LocationPicker'>): ReactElement {
  const { category, priority } = route.params;
  const styles = useStyles();
  const { t } = useTranslation('workOrders');
  const { roads, workOrders } = useUserServices();
  const mapRef = useRef<MapHandle>(null);
  const userPosition = useUserPosition();
  const { requestPosition, accessDialog } = usePositionRequest(userPosition);
  const [position, setPosition] = useState<LatLng | null>(
    route.params.position,
  );
  const [initialTarget] = useState(() =>
    position
      ? buildStreetTarget(position)
      : (buildOrdersTarget(workOrders.getEntries()) ?? buildAreaTarget(roads)),
  );

  function movePinToUser(): void {
    const { fix } = userPosition;
    if (fix) {
      setPosition({ lat: fix.lat, lng: fix.lng });
      mapRef.current?.moveTo(buildStreetTarget(fix));
    } else {
      void requestPosition();
    }
  }

  const markers = buildUserMarkers(userPosition.fix, t('map.myPosition'));
  if (position) {
    markers.push({
      ...buildPinMarker(
        'pin',
        { ...position, category, priority },
        { isSelected: true },
      ),
      accessibilityLabel: t('picker.pin'),
      onDragEnd: setPosition,
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title={t('picker.title')} />}
      footer={
        <Button
          label={t('picker.confirm')}
          isDisabled={!position}
          onPress={() =>
            navigation.popTo(
              'WorkOrderEditor',
              { pickedPosition: position ?? undefined },
              { merge: true },
            )
          }
        />
      }
    >
      <ThemedMap
        ref={mapRef}
        accessibilityLabel={t('picker.mapLabel')}
        initialTarget={initialTarget}
        markers={markers}
        onPress={setPosition}
        style={styles.map}
      />
      <View style={styles.overlay}>
        <View style={styles.hint}>
          <Typography variant="captionStrong" color="onFill">
            {position ? t('picker.moveHint') : t('picker.placeHint')}
          </Typography>
        </View>
        <RoundButton
          icon="location-arrow"
          label={t('picker.useMyLocation')}
          onPress={movePinToUser}
        />
      </View>
      {accessDialog}
    </Screen>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    map: { flex: 1, marginBottom: spacing.xs },
    overlay: {
      position: 'absolute',
      top: spacing.md,
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
    hint: {
      flexShrink: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
      backgroundColor: colors.overlay,
      pointerEvents: 'none',
    },
  }),
);
