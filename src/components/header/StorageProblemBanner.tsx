import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppServices } from '../../hooks/useServices';
import { Banner } from '../common';

export function StorageProblemBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { problemByKey, isDismissed, dismissProblems } = useStore(
    useAppServices().storageProblems,
  );
  const problems = Object.values(problemByKey);
  if (isDismissed || problems.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="database"
      title={t('storageProblem.title')}
      message={
        problems.includes('newerVersion')
          ? t('storageProblem.newerVersion')
          : t('storageProblem.unreadable')
      }
      action={{ label: t('close'), onPress: dismissProblems }}
    />
  );
}
