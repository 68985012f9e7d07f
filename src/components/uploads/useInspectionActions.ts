import type { Inspection } from '@kerbline/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserServices } from '../../hooks/useServices';
import type { LocalInspection } from '../../services/inspections/localInspection';
import { showToast } from '../common';

export interface InspectionActions {
  open(inspection: LocalInspection): void;
  retry(inspection: Inspection): void;
  isRetrying: boolean;
  deleteLocalCopy(inspection: LocalInspection): void;
}

export function useInspectionActions(): InspectionActions {
  const { t } = useTranslation('uploads');
  const { formatBytes } = useFormatters();
  const { inspections, uploadQueue } = useUserServices();
  const navigation = useNavigation();
  const retry = useMutation({
    mutationFn: ({ id }: Inspection) => uploadQueue.retry(id),
    onError: () => showToast('error', t('retryFailed')),
  });
  const deletion = useMutation({
    mutationFn: ({ id }: LocalInspection) => inspections.deleteLocalCopy(id),
    onSuccess: (_, { localByteCount }) =>
      showToast('success', t('deleted', { size: formatBytes(localByteCount) })),
    onError: () => showToast('error', t('deleteFailed')),
  });
  return {
    open({ id, status }) {
      if (status === 'recording') {
        navigation.navigate('Main', { screen: 'Assess' });
      } else {
        navigation.navigate('Inspection', { inspectionId: id });
      }
    },
    retry: retry.mutate,
    isRetrying: retry.isPending,
    deleteLocalCopy: deletion.mutate,
  };
}
