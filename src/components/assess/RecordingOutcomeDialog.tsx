import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useUserServices } from '../../hooks/useServices';
import { Dialog } from '../common';

const ICONS = {
  empty: 'image',
  unfinished: 'hard-drive',
  storageFull: 'hard-drive',
  batteryEmpty: 'battery-empty',
  writeFailed: 'triangle-exclamation',
  imageLimit: 'images',
} as const;

/** Explains every end of a recording but an ordinary Stop, and stays until the driver has read it. */
export function RecordingOutcomeDialog(): ReactElement | null {
  const { t } = useTranslation(['assess', 'common']);
  const { recorder } = useUserServices();
  const topic = useStore(recorder.store, ({ lastOutcome }) =>
    lastOutcome?.result === 'queued' ? lastOutcome.reason : lastOutcome?.result,
  );

  if (topic === undefined || topic === 'user') {
    return null;
  }
  return (
    <Dialog
      isVisible
      icon={ICONS[topic]}
      tone={topic === 'empty' ? 'info' : 'warning'}
      title={t(`outcomes.${topic}.title`)}
      message={t(`outcomes.${topic}.message`)}
      actions={[]}
      cancelLabel={t('common:close')}
      onCancel={recorder.dismissOutcome}
    />
  );
}
