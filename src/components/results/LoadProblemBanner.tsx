import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common';

interface LoadProblemBannerProps {
  status: 'offline' | 'failed';
  subject: 'grades' | 'ratings';
  onRetry(): void;
}

export function LoadProblemBanner({
  status,
  subject,
  onRetry,
}: LoadProblemBannerProps): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  return status === 'offline' ? (
    <Banner tone="neutral" icon="wifi" title={t(`load.${subject}Offline`)} />
  ) : (
    <Banner
      tone="error"
      icon="triangle-exclamation"
      title={t(`load.${subject}Failed`)}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
