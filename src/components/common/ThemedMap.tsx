import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlatformViews } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import type { MapViewProps } from '../../platform/map/map';
import { spacing, useTheme } from '../../theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

type ThemedMapProps = Omit<
  MapViewProps,
  'mapStyle' | 'isDark' | 'unavailableContent'
>;

/** The platform's map in the current theme and the user's map style. */
export function ThemedMap(props: ThemedMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatformViews();
  const { colors, isDark } = useTheme();
  const mapStyle = useSetting('mapStyle');
  return (
    <MapView
      {...props}
      mapStyle={mapStyle}
      isDark={isDark}
      unavailableContent={
        <View
          style={[styles.unavailable, { backgroundColor: colors.surfaceInset }]}
        >
          <Icon name="map" size={24} color="onSurfaceVariant" />
          <Typography variant="label" color="onSurfaceVariant" align="center">
            {t('mapUnavailable')}
          </Typography>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  unavailable: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
