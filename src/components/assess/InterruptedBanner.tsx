import type { Inspection } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Banner } from '../common';

export function InterruptedBanner({
  inspection: { name, distanceM, imageCount },
}: {
  inspection: Inspection;
}): ReactElement {
  const { t } = useTranslation(['assess', 'uploads']);
  const { formatDistance } = useFormatters();
  return (
    <Banner
      tone="warning"
      icon="clock-rotate-left"
      title={t('interrupted.title')}
      message={t('interrupted.saved', {
        name: name ?? t('uploads:unnamed'),
        distance: formatDistance(distanceM),
        count: imageCount,
      })}
    />
  );
}
