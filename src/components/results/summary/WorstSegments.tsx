import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Loadable } from '../../../hooks/useResults';
import { useRoadName } from '../../../hooks/useRoadName';
import {
  getMidpoint,
  type SegmentLine,
} from '../../../services/results/gradedLines';
import type { ImageSelection } from '../../../services/results/imageSelection';
import { findWorstSegments } from '../../../services/results/worstSegments';
import { sizes } from '../../../theme';
import { Row, SkeletonBlock, Typography } from '../../common';
import { GradeDot } from '../GradeBadge';
import { LoadProblemBanner } from '../LoadProblemBanner';
import { useResultLabels } from '../useResultLabels';
import { SummarySection } from './SummarySection';

function SegmentRow({
  line,
  onPress,
}: {
  line: SegmentLine;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation('results');
  const { formatNumber } = useFormatters();
  const { formatGrade, formatStretch } = useResultLabels();
  const roadName = useRoadName(getMidpoint(line));
  const { segment } = line;
  const [title, ...details] = [
    roadName,
    formatStretch(segment),
    t('summary.defectCount', { count: segment.defectCount }),
  ].filter(text => text !== null);
  return (
    <Row
      symbol={
        <GradeDot
          band={line.band}
          label={formatNumber(segment.grade ?? 0, 1)}
          size={36}
        />
      }
      label={title}
      description={details.join(' · ')}
      accessibilityLabel={[title, ...details, formatGrade(segment.grade)].join(
        ', ',
      )}
      onPress={onPress}
    />
  );
}

interface WorstSegmentsProps {
  segments: Loadable<SegmentLine[]>;
  onSelect(selection: ImageSelection): void;
}

export function WorstSegments({
  segments: { status, value: lines, retry },
  onSelect,
}: WorstSegmentsProps): ReactElement {
  const { t } = useTranslation('results');
  const worstLines = useMemo(() => findWorstSegments(lines ?? []), [lines]);
  if (status === 'offline' || status === 'failed') {
    return (
      <LoadProblemBanner status={status} subject="grades" onRetry={retry} />
    );
  }
  return (
    <SummarySection title={t('summary.worstSegments')}>
      {status === 'loading' && <SkeletonBlock height={sizes.row} />}
      {status === 'ready' && worstLines.length === 0 && (
        <Typography color="onSurfaceVariant">
          {t('summary.noWorstSegments')}
        </Typography>
      )}
      {worstLines.map(line => (
        <SegmentRow
          key={line.index}
          line={line}
          onPress={() =>
            onSelect({ segmentIndex: line.index, imageIndex: null })
          }
        />
      ))}
      {lines && lines.length > 0 && (
        <Row
          icon="images"
          label={t('summary.browse')}
          description={t('summary.tapHint')}
          onPress={() => onSelect({ segmentIndex: 0, imageIndex: 0 })}
        />
      )}
    </SummarySection>
  );
}
