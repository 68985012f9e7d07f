import {
  buildBoundsAround,
  doBoundsIntersect,
  type LatLng,
} from '@kerbline/contract';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useRoadNetwork } from '../../../hooks/useRoadNetwork';
import { useUserServices } from '../../../hooks/useServices';
import { useSteppedPosition } from '../../../hooks/useUserPosition';
import { RECENT_COVERAGE_MS } from '../../../services/results/roadNetwork';
import { useTheme } from '../../../theme';
import type { SketchLine } from '../../uploads/trackPaths';

/** The whole network is searched once per step, not at each GPS fix. */
const SEARCH_STEP_M = 100;

/** The roads within `radiusM` of `center` and, over them, what the organisation drove in the last six months. */
export function useSurroundingLines(
  center: LatLng,
  radiusM: number,
): SketchLine[] {
  const { colors } = useTheme();
  const { context, roads } = useUserServices();
  const [startedAfter] = useState(
    () => context.platform.clock.now() - RECENT_COVERAGE_MS,
  );
  const { lines } = useRoadNetwork(startedAfter);
  const hasRoads = useStore(roads.store, state => state.importId !== null);
  const searchCenter = useSteppedPosition(center, SEARCH_STEP_M) ?? center;
  return useMemo(() => {
    const bounds = buildBoundsAround(searchCenter, radiusM + SEARCH_STEP_M);
    const roadLines = hasRoads ? roads.listRoadLines(bounds) : [];
    const coveredLines = lines.filter(line =>
      doBoundsIntersect(line.bounds, bounds),
    );
    return [
      ...roadLines.map(({ positions }) => ({
        positions,
        color: colors.outlineStrong,
        width: 1,
      })),
      ...coveredLines.map(({ positions }) => ({
        positions,
        color: colors.info,
        width: 2.5,
      })),
    ];
  }, [colors, hasRoads, lines, radiusM, roads, searchCenter]);
}
