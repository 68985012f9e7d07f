import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_COMPLETION_NOTE_LENGTH,
  workOrderCompletionSchema,
  type WorkOrderCompletion,
} from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  NavigationBar,
  Screen,
  showToast,
} from '../../../components/common';
import { MissingOrder } from '../../../components/workOrders/detail/MissingOrder';
import { LeaveConfirmation } from '../../../components/workOrders/editor/LeaveConfirmation';
import { LimitedTextField } from '../../../components/workOrders/editor/LimitedTextField';
import { PhotoField } from '../../../components/workOrders/media/PhotoField';
import { useSaveAction } from '../../../components/workOrders/useSaveAction';
import { WorkOrderRow } from '../../../components/workOrders/WorkOrderRow';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRouteResult } from '../../../hooks/useRouteResult';
import { useUserServices } from '../../../hooks/useServices';
import { useWorkOrderEntry } from '../../../hooks/useWorkOrders';
import type { RootScreenProps } from '../../../types/navigation';

const EMPTY_COMPLETION: WorkOrderCompletion = {
  completionNote: null,
  completionPhotoKey: null,
};

export function MarkDoneScreen({
  navigation,
  route,
}: RootScreenProps<'MarkDone'>): ReactElement {
  const { workOrderId, capturedPhotoKey } = route.params;
  const { t } = useTranslation('workOrders');
  const { workOrders, context } = useUserServices();
  const runAction = useSaveAction();
  const entry = useWorkOrderEntry(workOrderId);
  const draft = useDraftForm(
    { form: 'completion', workOrderId },
    EMPTY_COMPLETION,
    zodResolver(workOrderCompletionSchema),
  );
  const { control, handleSubmit } = draft.form;
  const { field: note } = useController({ control, name: 'completionNote' });
  const { field: photo } = useController({
    control,
    name: 'completionPhotoKey',
  });
  useRouteResult(capturedPhotoKey, photo.onChange);

  function markDone({
    completionNote,
    completionPhotoKey,
  }: WorkOrderCompletion): void {
    // Validation is asynchronous, so a double tap submits twice.
    if (draft.isDraftClosed()) {
      return;
    }
    runAction(() => {
      workOrders.markDone(
        workOrderId,
        { completionNote: completionNote?.trim() || null, completionPhotoKey },
        draft.seenVersion,
      );
      draft.closeDraft();
      context.platform.feedback.vibrate('success');
      showToast('success', t('completion.saved'));
      navigation.goBack();
    });
  }

  if (!entry) {
    return <MissingOrder />;
  }
  return (
    <Screen
      header={<NavigationBar title={t('completion.title')} />}
      footer={
        <Button
          label={t('detail.markDone')}
          icon="check"
          onPress={handleSubmit(markDone)}
        />
      }
    >
      <WorkOrderRow entry={entry} origin={null} />
      <LimitedTextField
        ref={note.ref}
        multiline
        label={t('fields.completionNote')}
        note={t('completion.optional')}
        placeholder={t('completion.notePlaceholder')}
        lengthLimit={MAX_COMPLETION_NOTE_LENGTH}
        value={note.value ?? ''}
        onChangeText={text => note.onChange(text || null)}
      />
      <PhotoField
        label={t('fields.completionPhoto')}
        note={t('completion.optional')}
        photoKeys={photo.value ? [photo.value] : []}
        maxCount={1}
        routeName="MarkDone"
        onAdd={photo.onChange}
        onRemove={() => photo.onChange(null)}
      />
      <LeaveConfirmation draft={draft} />
    </Screen>
  );
}
