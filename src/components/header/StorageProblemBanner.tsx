import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAppServices } from '../../hooks/useServices';
import { Banner } from '../common';

const PROBLEMS_BY_PRIORITY = [
  'writeFailed',
  'newerVersion',
  'unreadable',
] as const;

export function StorageProblemBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { problemByKey, isDismissed, dismissProblems } = useStore(
    useAppServices().storageProblems,
  );
  const problems = Object.values(problemByKey);
  const problem = PROBLEMS_BY_PRIORITY.find(name => problems.includes(name));
  if (isDismissed || !problem) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="database"
      title={
        problem === 'writeFailed'
          ? t('storageProblem.writeFailedTitle')
          : t('storageProblem.title')
      }
      message={t(`storageProblem.${problem}`)}
      action={{ label: t('close'), onPress: dismissProblems }}
    />
  );
}
