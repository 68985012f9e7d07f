import { computeLinesBounds } from '@kerbline/contract';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import {
  useNetworkLoader,
  useRoadNetwork,
} from '../../../hooks/useRoadNetwork';
import type {
  MapHandle,
  MapLine,
  MapViewport,
} from '../../../platform/map/map';
import {
  findTappedLine,
  selectVisibleLines,
} from '../../../services/results/visibleLines';
import { GRADE_COLORS, sizes, spacing } from '../../../theme';
import { RoundButton, StateMessage, ThemedMap } from '../../common';
import { GradeLegend, LEGEND_HEIGHT } from '../GradeLegend';
import { LoadStatusMessage } from '../LoadStatusMessage';
import { NetworkInspectionCard } from './NetworkInspectionCard';
import { NetworkStatusCard } from './NetworkStatusCard';

const MAX_LINE_COUNT = 300;
const FOOTER_HEIGHT = 84;
/** In landscape the footer is a card at the side, which leaves the map its height. */
const LANDSCAPE_FOOTER_WIDTH = 280;

/** The organisation's inspections in their grade colours, newest on top. */
export function NetworkMap(): ReactElement {
  const { t } = useTranslation('results');
  const { inspections, lines } = useRoadNetwork();
  const { isLandscape } = useLayout();
  const loader = useNetworkLoader();
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedInspection = inspections.find(({ id }) => id === selectedId);
  const bounds = useMemo(() => computeLinesBounds(lines), [lines]);
  const { drawnLines, isPartial } = useMemo(
    () =>
      viewport
        ? selectVisibleLines(lines, viewport, MAX_LINE_COUNT)
        : { drawnLines: [], isPartial: false },
    [lines, viewport],
  );
  const mapLines = useMemo(
    (): MapLine[] =>
      drawnLines.map(({ id, inspectionId, band, positions }) => ({
        id,
        positions,
        color: GRADE_COLORS[band].fill,
        width: inspectionId === selectedId ? 9 : 5,
      })),
    [drawnLines, selectedId],
  );

  if (!bounds) {
    return loader.status === 'ready' ? (
      <StateMessage
        icon="map-location-dot"
        title={t('network.empty.title')}
        message={t('network.empty.message')}
      />
    ) : (
      <LoadStatusMessage
        status={loader.status}
        subject="network"
        onRetry={loader.retry}
      />
    );
  }
  return (
    <View style={styles.map}>
      <ThemedMap
        // A rotation fits the network again.
        key={String(isLandscape)}
        ref={mapRef}
        accessibilityLabel={t('network.label')}
        initialTarget={{ bounds }}
        padding={{
          top: LEGEND_HEIGHT,
          bottom: isLandscape ? 0 : FOOTER_HEIGHT,
        }}
        lines={mapLines}
        onPress={position =>
          viewport &&
          setSelectedId(findTappedLine(lines, position, viewport)?.inspectionId)
        }
        onViewportChange={setViewport}
        style={styles.map}
      />
      <GradeLegend
        hasNotRated={drawnLines.some(({ band }) => band === 'notRated')}
      />
      <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
        <RoundButton
          icon="expand"
          label={t('network.showAll')}
          onPress={() => mapRef.current?.moveTo({ bounds })}
          style={styles.showAll}
        />
        {selectedInspection ? (
          <NetworkInspectionCard inspection={selectedInspection} />
        ) : (
          <NetworkStatusCard loader={loader} isPartial={isPartial} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  landscapeFooter: { maxWidth: LANDSCAPE_FOOTER_WIDTH },
  showAll: { alignSelf: 'flex-end' },
});
