import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorDictation } from '../../hooks/useEditorDictation';
import { RoundButton } from '../common';

export function MicrophoneButton({
  dictation,
}: {
  dictation: EditorDictation;
}): ReactElement | null {
  const { t } = useTranslation('handsFree');
  if (!dictation.isEnabled) {
    return null;
  }
  return (
    <RoundButton
      variant="primary"
      icon="microphone"
      label={t('note.record')}
      isDisabled={dictation.isActive}
      onPress={dictation.startNote}
    />
  );
}
