import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import {
  buildTrackPaths,
  type SketchFrame,
  type SketchLine,
} from './trackPaths';

const GRID_FRACTIONS = [0.2, 0.4, 0.6, 0.8];

interface TrackSketchProps extends SketchFrame {
  lines: readonly SketchLine[];
  /** A backdrop for a sketch without roads. */
  hasGrid?: boolean;
  /** SVG elements drawn over the lines. */
  children?: ReactNode;
}

/** Lines on a square, north up. Much cheaper than a map instance. */
export function TrackSketch({
  lines,
  hasGrid = false,
  children,
  ...frame
}: TrackSketchProps): ReactElement {
  const { colors } = useTheme();
  const { size } = frame;
  const gridData = GRID_FRACTIONS.map(
    fraction => `M${fraction * size} 0V${size}M0 ${fraction * size}H${size}`,
  ).join('');
  return (
    <Svg width={size} height={size}>
      {hasGrid && (
        <Path d={gridData} stroke={colors.outline} strokeWidth={0.75} />
      )}
      {buildTrackPaths(lines, frame).map(({ color, width, data }) => (
        <Path
          key={`${color} ${width}`}
          d={data}
          fill="none"
          stroke={color}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {children}
    </Svg>
  );
}
