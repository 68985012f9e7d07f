import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformViews } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import type { MapViewProps } from '../../platform/map/map';
import { useTheme } from '../../theme';
import { StateMessage } from './StateMessage';

type ThemedMapProps = Omit<
  MapViewProps,
  'mapStyle' | 'isDark' | 'unavailableContent'
>;

/** The platform's map in the current theme and the user's map style. */
export function ThemedMap(props: ThemedMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = usePlatformViews();
  const { isDark } = useTheme();
  const mapStyle = useSetting('mapStyle');
  return (
    <MapView
      {...props}
      mapStyle={mapStyle}
      isDark={isDark}
      unavailableContent={
        <StateMessage icon="map" tone="neutral" title={t('mapUnavailable')} />
      }
    />
  );
}
