import type { Inspection } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSegmentLines } from '../../../hooks/useResults';
import { useUserServices } from '../../../hooks/useServices';
import { buildSegmentTable } from '../../../services/export/segmentTable';
import { shareTable } from '../../../services/export/shareTable';
import { ExportButton } from './ExportButton';

export function ExportSegmentsButton({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement {
  const { t } = useTranslation('results');
  const { context, roads } = useUserServices();
  const lines = useSegmentLines(inspection).value ?? [];
  return (
    <ExportButton
      title={t('export.segmentsTitle')}
      subtitle={t('export.segmentCount', { count: lines.length })}
      isDisabled={lines.length === 0}
      onExport={format =>
        shareTable(context, buildSegmentTable(inspection, lines, roads), {
          title: inspection.name ?? t('inspection'),
          datedAt: inspection.startedAt,
          format,
        })
      }
    />
  );
}
