import type { LatLng, WorkOrderContent } from '@kerbline/contract';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../../platform/map/map';
import type { Cluster } from '../../../services/workOrders/clustering';
import { lightColors, PRIORITY_COLORS, radii, sizes } from '../../../theme';
import { Icon, Typography } from '../../common';
import { CATEGORY_ICONS } from '../categoryIcons';

const PIN_DIAMETER = 38;
const DONE_PIN_DIAMETER = 30;
const POSITION_DIAMETER = 20;

/** What a marker looks like; the caller adds its label and handlers. */
type MarkerAppearance = Pick<MapMarker, 'id' | 'position' | 'content'>;

interface MarkerCircleProps {
  color: string;
  diameter: number;
  children?: ReactNode;
}

function MarkerCircle({
  color,
  diameter,
  children,
}: MarkerCircleProps): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: color },
      ]}
    >
      {children}
    </View>
  );
}

/** A circle within a touch target of full size. */
function PressableCircle(props: MarkerCircleProps): ReactElement {
  return (
    <View style={styles.target}>
      <MarkerCircle {...props} />
    </View>
  );
}

export type Pin = LatLng & Pick<WorkOrderContent, 'category' | 'priority'>;

export function buildPinMarker(
  id: string,
  { lat, lng, category, priority }: Pin,
  { isDone = false, isSelected = false },
): MarkerAppearance {
  const unselectedDiameter = isDone ? DONE_PIN_DIAMETER : PIN_DIAMETER;
  const diameter = isSelected ? sizes.target : unselectedDiameter;
  return {
    id: [id, category, priority, isDone, isSelected].join(':'),
    position: { lat, lng },
    content: (
      <PressableCircle
        color={isDone ? lightColors.primary : PRIORITY_COLORS[priority]}
        diameter={diameter}
      >
        <Icon
          name={isDone ? 'check' : CATEGORY_ICONS[category]}
          size={Math.round(diameter * 0.38)}
          color="onFill"
        />
      </PressableCircle>
    ),
  };
}

export function buildClusterMarker({
  position,
  priority,
  isDone,
  entries,
}: Cluster): MarkerAppearance {
  return {
    id: [position.lat, position.lng, priority, isDone, entries.length].join(
      ':',
    ),
    position,
    content: (
      <PressableCircle
        color={isDone ? lightColors.primary : PRIORITY_COLORS[priority]}
        diameter={entries.length < 100 ? 42 : sizes.target}
      >
        <Typography
          variant={entries.length < 1000 ? 'label' : 'captionStrong'}
          color="onFill"
          maxFontSizeMultiplier={1}
        >
          {entries.length}
        </Typography>
      </PressableCircle>
    ),
  };
}

export function buildUserMarkers(
  position: LatLng | null,
  accessibilityLabel: string,
): MapMarker[] {
  const content = (
    <MarkerCircle color={lightColors.info} diameter={POSITION_DIAMETER} />
  );
  return position
    ? [{ id: 'user', position, content, accessibilityLabel }]
    : [];
}

const styles = StyleSheet.create({
  target: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: lightColors.onFill,
  },
});
