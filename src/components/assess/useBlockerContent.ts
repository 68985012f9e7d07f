import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../../hooks/useServices';
import type { Blocker } from '../../services/recording/readiness';
import type { ButtonProps, IconName } from '../common';

interface BlockerContent {
  icon: IconName;
  title: string;
  message: string;
  /** The remedy, where the app can lead to it. */
  action?: ButtonProps;
}

export function useBlockerContent(blocker: Blocker): BlockerContent {
  const { t } = useTranslation(['assess', 'common']);
  const { location, permissions } = useAppServices().platform;
  const navigation = useNavigation();
  const openSettings: ButtonProps = {
    label: t('common:openSettings'),
    onPress: () => permissions.openSettings(),
  };
  const remedies: Record<Blocker, Pick<BlockerContent, 'icon' | 'action'>> = {
    cameraPermission: { icon: 'video-slash', action: openSettings },
    locationPermission: { icon: 'location-dot', action: openSettings },
    approximateLocation: { icon: 'location-crosshairs', action: openSettings },
    locationOff: {
      icon: 'location-arrow',
      action: {
        ...openSettings,
        onPress: () => location.openLocationSettings(),
      },
    },
    storageFull: {
      icon: 'hard-drive',
      action: {
        label: t('freeUpSpace'),
        onPress: () => navigation.navigate('Settings'),
      },
    },
    batteryEmpty: { icon: 'battery-empty' },
  };
  return {
    ...remedies[blocker],
    title: t(`blockers.${blocker}.title`),
    message: t(`blockers.${blocker}.message`),
  };
}
