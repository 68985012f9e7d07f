import type { Inspection } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDisplayedStatus,
  type DisplayedStatus,
} from '../../hooks/useInspections';
import type { ToneName } from '../../theme';
import { Badge, type IconName } from '../common';

const APPEARANCES: Record<DisplayedStatus, { icon: IconName; tone: ToneName }> =
  {
    recording: { icon: 'circle-pause', tone: 'warning' },
    queued: { icon: 'clock', tone: 'neutral' },
    uploading: { icon: 'arrow-up', tone: 'info' },
    paused: { icon: 'pause', tone: 'warning' },
    uploaded: { icon: 'cloud', tone: 'info' },
    processing: { icon: 'magnifying-glass', tone: 'info' },
    analyzed: { icon: 'check', tone: 'success' },
    failed: { icon: 'triangle-exclamation', tone: 'error' },
  };

export function InspectionStatusBadge({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const { t } = useTranslation('uploads');
  const status = useDisplayedStatus(inspection);
  return <Badge label={t(`statuses.${status}`)} {...APPEARANCES[status]} />;
}
