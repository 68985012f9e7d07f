import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NavigationBar,
  Screen,
  StateMessage,
} from '../../../components/common';
import { ExportSegmentsButton } from '../../../components/results/export/ExportSegmentsButton';
import { InspectionView } from '../../../components/results/InspectionView';
import { LoadStatusMessage } from '../../../components/results/LoadStatusMessage';
import { useInspection } from '../../../hooks/useResults';
import type { RootScreenProps } from '../../../types/navigation';

export function InspectionScreen({
  route,
}: RootScreenProps<'Inspection'>): ReactElement {
  const { t } = useTranslation('results');
  const {
    status,
    value: inspection,
    retry,
  } = useInspection(route.params.inspectionId);
  return (
    <Screen
      isScrollable={false}
      header={
        <NavigationBar
          title={inspection?.name ?? t('inspection')}
          action={
            inspection?.status === 'analyzed' && (
              <ExportSegmentsButton inspection={inspection} />
            )
          }
        />
      }
    >
      {inspection && (
        <InspectionView key={inspection.id} inspection={inspection} />
      )}
      {inspection === null && (
        <StateMessage
          icon="road"
          tone="neutral"
          title={t('load.missing.title')}
          message={t('load.missing.message')}
        />
      )}
      {inspection === undefined && status !== 'ready' && (
        <LoadStatusMessage
          status={status}
          subject="inspection"
          onRetry={retry}
        />
      )}
    </Screen>
  );
}
