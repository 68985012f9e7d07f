import { useTranslation } from 'react-i18next';
import { useRoadName } from '../../../hooks/useRoadName';
import { getMidpoint } from '../../../services/results/gradedLines';
import { useResultLabels } from '../useResultLabels';
import type { ViewedImage } from './useViewedImage';

/** The title is the road's name or, without one, the stretch. */
export function useImageTitles({
  line,
  imageIndex,
  captureRef,
  isUndecided,
}: ViewedImage): { title: string; subtitle: string } {
  const { t } = useTranslation('results');
  const { formatStretch } = useResultLabels();
  const roadName = useRoadName(getMidpoint(line));
  const imagePosition =
    captureRef && !isUndecided
      ? t('viewer.imagePosition', {
          index: imageIndex + 1,
          count: line.segment.seqs.length,
        })
      : null;
  const [title, ...details] = [
    roadName,
    formatStretch(line.segment),
    imagePosition,
  ].filter(text => text !== null);
  return { title, subtitle: details.join(' · ') };
}
