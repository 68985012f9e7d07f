import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserServices } from '../../../hooks/useServices';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { Banner } from '../../common';
import { UnsentBanner } from '../sync/UnsentBanner';

function DraftBanner(): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { drafts, getEntry } = useUserServices().workOrders;
  const draft = useStore(drafts.store, state =>
    state.drafts.find(
      ({ form, workOrderId }) => form === 'editor' || getEntry(workOrderId),
    ),
  );
  if (!draft) {
    return null;
  }
  const { form, workOrderId, values } = draft;
  return (
    <Banner
      tone="info"
      icon="pen"
      title={t('draft.title')}
      message={
        values.title ||
        getEntry(workOrderId)?.order.title ||
        t('editor.newTitle')
      }
      action={{
        label: t('draft.continue'),
        onPress: () =>
          navigation.navigate(
            form === 'editor' ? 'WorkOrderEditor' : 'MarkDone',
            { workOrderId },
          ),
      }}
    />
  );
}

interface WorkOrderNoticesProps {
  unsentEntries: WorkOrderEntry[];
  onReviewConflict(): void;
}

/** What needs the user's attention, whatever the filter hides: drafts, decisions and unsent changes. */
export function WorkOrderNotices({
  unsentEntries,
  onReviewConflict,
}: WorkOrderNoticesProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const waitingEntries = unsentEntries.filter(
    entry => entry.syncState === 'local',
  );
  const blockedEntries = unsentEntries.filter(
    entry => entry.syncState !== 'local',
  );

  function reviewNextOrder(): void {
    if (blockedEntries.some(entry => entry.syncState === 'conflict')) {
      onReviewConflict();
    } else {
      navigation.navigate('WorkOrderDetail', {
        workOrderId: blockedEntries[0].order.id,
      });
    }
  }

  return (
    <>
      <DraftBanner />
      {blockedEntries.length > 0 && (
        <Banner
          tone="warning"
          icon="code-compare"
          title={t('sync.decisions', { count: blockedEntries.length })}
          action={{ label: t('sync.review'), onPress: reviewNextOrder }}
        />
      )}
      <UnsentBanner
        title={t('sync.unsent', { count: waitingEntries.length })}
        entries={waitingEntries}
      />
    </>
  );
}
