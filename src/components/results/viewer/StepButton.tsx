import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageSelection } from '../../../services/results/imageSelection';
import { RoundButton } from '../../common';
import type { ViewedImage } from './useViewedImage';

const ICONS = { previous: 'backward-step', next: 'forward-step' } as const;

interface StepButtonProps {
  image: ViewedImage;
  direction: 'previous' | 'next';
  onSelect(selection: ImageSelection): void;
}

export function StepButton({
  image,
  direction,
  onSelect,
}: StepButtonProps): ReactElement {
  const { t } = useTranslation('results');
  const target = image[direction];
  return (
    <RoundButton
      icon={ICONS[direction]}
      label={t(`viewer.${direction}`)}
      isDisabled={!target}
      onPress={() => target && onSelect(target)}
    />
  );
}
