import {
  computeDistanceM,
  MAX_PHOTO_COUNT,
  type LatLng,
  type WorkOrderContent,
} from '@kerbline/contract';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import {
  Button,
  Field,
  NavigationBar,
  Screen,
  showToast,
} from '../../../components/common';
import { ActiveNoteCard } from '../../../components/handsFree/ActiveNoteCard';
import { DictationProblemBanner } from '../../../components/handsFree/DictationProblemBanner';
import { MicrophoneButton } from '../../../components/handsFree/MicrophoneButton';
import { VoiceNoteCard } from '../../../components/handsFree/VoiceNoteCard';
import { ContentFields } from '../../../components/workOrders/editor/ContentFields';
import { DuplicateNotice } from '../../../components/workOrders/editor/DuplicateNotice';
import { LeaveConfirmation } from '../../../components/workOrders/editor/LeaveConfirmation';
import { LocationField } from '../../../components/workOrders/editor/LocationField';
import { PhotoButton } from '../../../components/workOrders/media/PhotoButton';
import { PhotoField } from '../../../components/workOrders/media/PhotoField';
import { useSaveAction } from '../../../components/workOrders/useSaveAction';
import { useButtonPress } from '../../../hooks/useButtonPress';
import { useEditorDictation } from '../../../hooks/useEditorDictation';
import { useRouteResult } from '../../../hooks/useRouteResult';
import { useUserServices } from '../../../hooks/useServices';
import { useWorkOrderEditor } from '../../../hooks/useWorkOrderEditor';
import { filterEntries } from '../../../services/workOrders/workOrderQuery';
import type { RootScreenProps } from '../../../types/navigation';

export function WorkOrderEditorScreen({
  navigation,
  route,
}: RootScreenProps<'WorkOrderEditor'>): ReactElement {
  const params = route.params ?? {};
  const { t } = useTranslation('workOrders');
  const { workOrders, context } = useUserServices();
  const runAction = useSaveAction();
  const scrollRef = useRef<ScrollView>(null);
  const [isConfirmingDuplicate, setIsConfirmingDuplicate] = useState(false);
  const [isDraggingPin, setIsDraggingPin] = useState(false);
  const editor = useWorkOrderEditor(params);
  const { draft, content, duplicate } = editor;
  const { control, formState, getValues, handleSubmit, setValue } = draft.form;
  const isFocused = useIsFocused();
  const { isHandsFree = false } = params;
  const dictation = useEditorDictation(
    editor.workOrderId,
    draft.form,
    isHandsFree,
  );

  const addPhoto = (key: string): void =>
    setValue('photoKeys', [...getValues('photoKeys'), key]);
  useRouteResult(params.capturedPhotoKey, addPhoto);

  function placePin({ lat, lng }: LatLng): void {
    setIsDraggingPin(false);
    setValue('lat', lat);
    setValue('lng', lng);
    setValue('needsPlacement', false, { shouldValidate: true });
  }
  useRouteResult(params.pickedPosition, placePin);

  function saveOrder(
    validContent: WorkOrderContent,
    onSaved: () => void,
  ): void {
    // Validation is asynchronous, so a double tap submits twice.
    if (draft.isDraftClosed()) {
      return;
    }
    runAction(() => {
      const entry = workOrders.getEntry(editor.saveContent(validContent));
      const { filter } = workOrders.view.getState();
      const isHidden =
        entry &&
        filterEntries([entry], filter, context.profile.userId).length === 0;
      showToast(
        'success',
        isHidden ? t('editor.savedButFiltered') : t('editor.saved'),
      );
      onSaved();
    });
  }

  const saveAndLeave = (validContent: WorkOrderContent): void =>
    saveOrder(validContent, navigation.goBack);

  /** The form focuses an invalid text field by itself. */
  function revealLocationError(errors: FieldErrors<WorkOrderContent>): void {
    if (!errors.title && !errors.description) {
      scrollRef.current?.scrollToEnd();
    }
  }

  async function submitForm(): Promise<void> {
    await dictation.stopNote();
    await handleSubmit(
      duplicate ? () => setIsConfirmingDuplicate(true) : saveAndLeave,
      revealLocationError,
    )();
  }

  // An order that cannot be saved stays open beneath the next one.
  useButtonPress(isHandsFree && isFocused, async nextParams => {
    await dictation.stopNote();
    await handleSubmit(
      validContent =>
        saveOrder(validContent, () =>
          navigation.replace('WorkOrderEditor', nextParams),
        ),
      () => navigation.push('WorkOrderEditor', nextParams),
    )();
  });

  return (
    <Screen
      scrollRef={scrollRef}
      isScrollLocked={isDraggingPin}
      header={
        <NavigationBar
          title={editor.isNew ? t('editor.newTitle') : t('editor.editTitle')}
        />
      }
      footer={
        <>
          {dictation.isActive && <ActiveNoteCard />}
          <Button label={t('editor.save')} onPress={submitForm} />
        </>
      }
    >
      <ContentFields
        control={control}
        descriptionAccessory={<MicrophoneButton dictation={dictation} />}
      />
      {dictation.problem && (
        <DictationProblemBanner
          key={dictation.problem}
          problem={dictation.problem}
        />
      )}
      {content.voiceNote && (
        <VoiceNoteCard
          voiceNote={content.voiceNote}
          onRemove={() => setValue('voiceNote', null)}
        />
      )}
      <LocationField
        content={content}
        isGpsUnavailable={editor.isGpsUnavailable}
        isInvalid={formState.errors.needsPlacement !== undefined}
        onDragStart={() => setIsDraggingPin(true)}
        onDragEnd={placePin}
      />
      {duplicate && (
        <DuplicateNotice
          order={duplicate.order}
          distanceM={computeDistanceM(content, duplicate.order)}
          isConfirming={isConfirmingDuplicate}
          onSave={handleSubmit(saveAndLeave)}
          onClose={() => setIsConfirmingDuplicate(false)}
        />
      )}
      {content.captureRef && (
        <Field label={t('fields.surveyImage')}>
          <PhotoButton
            mediaKeys={[content.captureRef]}
            index={0}
            style={styles.surveyImage}
          />
        </Field>
      )}
      <PhotoField
        label={t('fields.photos')}
        note={t('photos.count', {
          photoCount: content.photoKeys.length,
          maxCount: MAX_PHOTO_COUNT,
        })}
        photoKeys={content.photoKeys}
        maxCount={MAX_PHOTO_COUNT}
        routeName="WorkOrderEditor"
        onAdd={addPhoto}
        onRemove={key =>
          setValue(
            'photoKeys',
            content.photoKeys.filter(otherKey => otherKey !== key),
          )
        }
      />
      <LeaveConfirmation
        draft={{ ...draft, hasChanges: draft.hasChanges || dictation.isActive }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  surveyImage: { height: 160 },
});
