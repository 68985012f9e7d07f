import type { Inspection } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { isUploadConfirmed } from '../../../services/inspections/localInspection';
import { useUserServices } from '../../../hooks/useServices';
import { Banner } from '../../common';
import { useInspectionActions } from '../../uploads/useInspectionActions';

const APPEARANCE_BY_STAGE = {
  sending: { tone: 'neutral', icon: 'cloud-arrow-up' },
  analyzing: { tone: 'info', icon: 'hourglass-half' },
  uploadFailed: { tone: 'error', icon: 'triangle-exclamation' },
  analysisFailed: { tone: 'error', icon: 'triangle-exclamation' },
} as const;

function getStage(inspection: Inspection): keyof typeof APPEARANCE_BY_STAGE {
  if (inspection.status === 'failed') {
    return isUploadConfirmed(inspection) ? 'analysisFailed' : 'uploadFailed';
  }
  return isUploadConfirmed(inspection) ? 'analyzing' : 'sending';
}

/** Says why an inspection has no grades yet. */
export function PendingResultBanner({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const { t } = useTranslation(['results', 'uploads']);
  const isOnPhone = useStore(
    useUserServices().inspections.store,
    state => inspection.id in state.inspectionById,
  );
  const { retry, isRetrying } = useInspectionActions();
  const canRetry = inspection.status === 'failed' && isOnPhone;
  const stage = getStage(inspection);
  return (
    <Banner
      {...APPEARANCE_BY_STAGE[stage]}
      title={t(`pending.${stage}.title`)}
      message={t(`pending.${stage}.message`)}
      action={
        canRetry
          ? {
              label: t('uploads:menu.retry'),
              isLoading: isRetrying,
              onPress: () => retry(inspection),
            }
          : undefined
      }
    />
  );
}
