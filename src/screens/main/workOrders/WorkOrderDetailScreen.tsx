import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  NavigationBar,
  RoundButton,
  Screen,
  Typography,
  type ButtonProps,
} from '../../../components/common';
import { VoiceNoteCard } from '../../../components/handsFree/VoiceNoteCard';
import { ButtonRow } from '../../../components/workOrders/ButtonRow';
import { DeleteButton } from '../../../components/workOrders/detail/DeleteButton';
import {
  COLLAPSED_TEXT_LENGTH,
  CompletionSection,
  FactsSection,
  LocationSection,
} from '../../../components/workOrders/detail/DetailSections';
import { MissingOrder } from '../../../components/workOrders/detail/MissingOrder';
import { Timeline } from '../../../components/workOrders/detail/Timeline';
import { ExpandableText } from '../../../components/workOrders/ExpandableText';
import { PhotoCarousel } from '../../../components/workOrders/media/PhotoCarousel';
import { ConflictSheet } from '../../../components/workOrders/sync/ConflictSheet';
import { RefusalNotice } from '../../../components/workOrders/sync/RefusalNotice';
import { UnsentBanner } from '../../../components/workOrders/sync/UnsentBanner';
import { useConflictPrompt } from '../../../components/workOrders/sync/useConflictPrompt';
import { useSaveAction } from '../../../components/workOrders/useSaveAction';
import { WorkOrderBadges } from '../../../components/workOrders/WorkOrderBadges';
import { useUserServices } from '../../../hooks/useServices';
import { useWorkOrderEntry } from '../../../hooks/useWorkOrders';
import {
  isActionAllowed,
  type WorkOrderAction,
} from '../../../services/workOrders/workOrderActions';
import { isListed } from '../../../services/workOrders/workOrderRepository';
import type { RootScreenProps } from '../../../types/navigation';

/** A longer title would fill the screen in the largest type. */
const MAX_LARGE_TITLE_LENGTH = 44;

export function WorkOrderDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WorkOrderDetail'>): ReactElement {
  const { workOrderId } = route.params;
  const { t } = useTranslation('workOrders');
  const { workOrders, context } = useUserServices();
  const runAction = useSaveAction();
  const entry = useWorkOrderEntry(workOrderId);
  const conflictPrompt = useConflictPrompt(
    entry?.syncState === 'conflict' ? entry : undefined,
  );
  if (!entry || !isListed(entry)) {
    return <MissingOrder />;
  }

  const { order, syncState } = entry;
  const mediaKeys = [
    ...order.photoKeys,
    ...(order.captureRef ? [order.captureRef] : []),
  ];
  const isAllowed = (action: WorkOrderAction): boolean =>
    isActionAllowed(entry, action, context.profile);
  const openEditor = (): void =>
    navigation.navigate('WorkOrderEditor', { workOrderId });
  const showOrder = (id: string): void =>
    navigation.setParams({ workOrderId: id });
  const statusButtons: (ButtonProps | false)[] = [
    isAllowed('start') && {
      label: t('detail.start'),
      variant: 'secondary',
      onPress: () => runAction(() => workOrders.startWork(workOrderId)),
    },
    isAllowed('markDone') && {
      label: t('detail.markDone'),
      icon: 'check',
      onPress: () => navigation.navigate('MarkDone', { workOrderId }),
    },
    isAllowed('reopen') && {
      label: t('detail.reopen'),
      variant: 'secondary',
      icon: 'rotate-left',
      onPress: () => runAction(() => workOrders.reopenWorkOrder(workOrderId)),
    },
  ];

  return (
    <Screen
      header={
        <NavigationBar
          title={t('detail.title')}
          action={
            isAllowed('edit') && (
              <RoundButton
                icon="pen"
                label={t('detail.edit')}
                onPress={openEditor}
              />
            )
          }
        />
      }
      footer={
        statusButtons.some(Boolean) && <ButtonRow buttons={statusButtons} />
      }
    >
      {syncState === 'conflict' && (
        <Banner
          tone="warning"
          icon="code-compare"
          title={
            entry.record.base.deletedAt === null
              ? t('conflict.title')
              : t('conflict.deletedTitle')
          }
          message={t('conflict.bannerMessage')}
          action={{
            label: t('sync.review'),
            onPress: conflictPrompt.openPrompt,
          }}
        />
      )}
      {syncState === 'refused' && (
        <RefusalNotice entry={entry} onKeep={showOrder} />
      )}
      {mediaKeys.length > 0 && <PhotoCarousel mediaKeys={mediaKeys} />}
      <Typography
        role="heading"
        variant={
          order.title.length > MAX_LARGE_TITLE_LENGTH ? 'metric' : 'title'
        }
      >
        {order.title}
      </Typography>
      <WorkOrderBadges entry={entry} />
      {syncState === 'local' && (
        <UnsentBanner title={t('sync.savedOnPhone')} entries={[entry]} />
      )}
      {order.description !== '' && (
        <ExpandableText
          text={order.description}
          collapsedLength={COLLAPSED_TEXT_LENGTH}
        />
      )}
      {order.voiceNote && <VoiceNoteCard voiceNote={order.voiceNote} />}
      <CompletionSection order={order} />
      {order.needsPlacement ? (
        <Banner
          tone="warning"
          icon="location-crosshairs"
          title={t('list.needsPlacement')}
          message={t('detail.needsPlacement')}
          action={
            isAllowed('edit')
              ? { label: t('detail.place'), onPress: openEditor }
              : undefined
          }
        />
      ) : (
        <LocationSection order={order} />
      )}
      <FactsSection order={order} />
      <Timeline key={workOrderId} entry={entry} />
      {isAllowed('delete') && <DeleteButton entry={entry} />}
      <ConflictSheet
        entry={conflictPrompt.entry}
        onKeep={showOrder}
        onClose={conflictPrompt.closePrompt}
      />
    </Screen>
  );
}
