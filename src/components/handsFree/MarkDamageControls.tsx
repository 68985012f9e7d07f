import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUserServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { Banner, Button } from '../common';
import { ActiveNoteCard } from './ActiveNoteCard';

const RESULT_APPEARANCES = {
  saved: { tone: 'success', icon: 'check' },
  needsPlacement: { tone: 'warning', icon: 'location-crosshairs' },
  failed: { tone: 'error', icon: 'triangle-exclamation' },
} as const;

/** The recording screen's "Mark damage" button, below its voice note or confirmation. */
export function MarkDamageControls({
  isPrimary,
}: {
  isPrimary: boolean;
}): ReactElement {
  const { t } = useTranslation('handsFree', { keyPrefix: 'mark' });
  const { damageMarks, dictation } = useUserServices();
  const result = useStore(damageMarks.lastResult);
  const isDictating = useStore(dictation.store, state => state.note !== null);
  const hasVoiceProblem = useStore(
    dictation.store,
    state => state.problem !== null,
  );
  const transcriptionOn = useSetting('transcriptionOn');
  // The banner announces the other results by itself.
  useAnnouncement(result === 'saved' ? t('saved') : null);
  return (
    <>
      <ActiveNoteCard isCompact />
      {result && (!isDictating || result === 'failed') && (
        <Banner
          {...RESULT_APPEARANCES[result]}
          title={t(result)}
          message={
            result !== 'failed' && transcriptionOn && hasVoiceProblem
              ? t('noVoiceNote')
              : undefined
          }
        />
      )}
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        size="driving"
        icon="location-dot"
        label={t('action')}
        onPress={damageMarks.markDamage}
      />
    </>
  );
}
