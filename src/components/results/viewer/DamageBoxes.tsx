import type { DamageRating, RelativeBox } from '@kerbline/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { DAMAGE_BOX_COLORS } from '../../../theme';
import { Typography } from '../../common';
import { useResultLabels } from '../useResultLabels';

/** A box that starts above this fraction of the height has its label inside. */
const MIN_LABEL_SPACE = 0.15;

function toPercent(fraction: number): `${number}%` {
  return `${fraction * 100}%`;
}

/** Anchors the label at the box's corner from which it cannot leave the image. */
function getLabelPosition({ x, y, width }: RelativeBox): ViewStyle {
  return {
    ...(x < 0.5 ? { left: toPercent(x) } : { right: toPercent(1 - x - width) }),
    ...(y < MIN_LABEL_SPACE
      ? { top: toPercent(y) }
      : { bottom: toPercent(1 - y) }),
  };
}

interface DamageBoxesProps {
  ratings: readonly DamageRating[];
  /** Only this box is labelled, so that labels do not hide the road. */
  selectedRating: DamageRating | undefined;
}

/** Fills its parent, which must have the image's shape. */
export function DamageBoxes({
  ratings,
  selectedRating,
}: DamageBoxesProps): ReactElement {
  const { formatRatingName } = useResultLabels();
  return (
    <View aria-hidden style={styles.layer}>
      {ratings.map(({ id, box, isPossible }) => (
        <View
          key={id}
          testID="damage-box"
          style={[
            styles.box,
            id === selectedRating?.id && styles.selected,
            isPossible && styles.possible,
            {
              left: toPercent(box.x),
              top: toPercent(box.y),
              width: toPercent(box.width),
              height: toPercent(box.height),
            },
          ]}
        />
      ))}
      {selectedRating && (
        <View style={[styles.label, getLabelPosition(selectedRating.box)]}>
          <Typography
            variant="captionStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={styles.labelText}
          >
            {formatRatingName(selectedRating)}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  box: {
    position: 'absolute',
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: DAMAGE_BOX_COLORS.other,
  },
  selected: { borderWidth: 2, borderColor: DAMAGE_BOX_COLORS.selected },
  possible: { borderStyle: 'dashed' },
  label: {
    position: 'absolute',
    marginBottom: 2,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: DAMAGE_BOX_COLORS.selected,
  },
  labelText: { color: DAMAGE_BOX_COLORS.text },
});
