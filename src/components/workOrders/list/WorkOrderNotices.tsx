import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserServices } from '../../../hooks/useServices';
import { useUnsentEntries } from '../../../hooks/useWorkOrders';
import { Banner } from '../../common';
import { ConflictSheet } from '../sync/ConflictSheet';
import { UnsentBanner } from '../sync/UnsentBanner';
import { useConflictPrompt } from '../sync/useConflictPrompt';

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

/** What needs the user's attention, whatever the filter hides: drafts, decisions and unsent changes. */
export function WorkOrderNotices(): ReactElement {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const unsentEntries = useUnsentEntries();
  const waitingEntries = unsentEntries.filter(
    entry => entry.syncState === 'local',
  );
  const blockedEntries = unsentEntries.filter(
    entry => entry.syncState !== 'local',
  );
  const conflict = blockedEntries.find(entry => entry.syncState === 'conflict');
  const prompt = useConflictPrompt(conflict);

  function reviewNextOrder(): void {
    if (conflict) {
      prompt.openPrompt();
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
      <ConflictSheet entry={prompt.entry} onClose={prompt.closePrompt} />
    </>
  );
}
