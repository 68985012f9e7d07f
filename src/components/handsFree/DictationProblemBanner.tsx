import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppServices } from '../../hooks/useServices';
import type { DictationProblem } from '../../services/transcription/dictation';
import { Banner } from '../common';

export function DictationProblemBanner({
  problem,
}: {
  problem: DictationProblem;
}): ReactElement | null {
  const { t } = useTranslation(['handsFree', 'common']);
  const { permissions } = useAppServices().platform;
  const microphone = usePermission('microphone');
  const isPermissionProblem = problem === 'microphoneDenied';
  if (isPermissionProblem && microphone.status === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="microphone-slash"
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={
        isPermissionProblem
          ? {
              label: t('common:openSettings'),
              onPress: () => permissions.openSettings(),
            }
          : undefined
      }
    />
  );
}
