import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { isFixAccurate } from '../../services/recording/motion';
import { OverlayPill } from './OverlayPill';

export function GpsPill({
  fix,
}: {
  fix: { accuracyM: number } | null;
}): ReactElement {
  const { t } = useTranslation('assess');
  const { formatDistance } = useFormatters();
  const distance = formatDistance(Math.max(1, fix?.accuracyM ?? 0));
  if (fix && isFixAccurate(fix)) {
    return (
      <OverlayPill
        icon="location-crosshairs"
        iconColor="accent"
        label={t('gps.accuracy', { distance })}
        accessibilityLabel={t('gps.accuracyLabel', { distance })}
      />
    );
  }
  return (
    <OverlayPill
      icon="satellite-dish"
      iconColor="warning"
      label={
        fix && fix.accuracyM > 0
          ? t('gps.weak', { distance })
          : t('gps.searching')
      }
    />
  );
}
