import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { useUserServices } from '../../../hooks/useServices';
import type {
  MapHandle,
  MapMarker,
  MapViewport,
} from '../../../platform/map/map';
import {
  computeClusters,
  getExpansionBounds,
  projectEntries,
  type Cluster,
} from '../../../services/workOrders/clustering';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { radii, sizes, spacing } from '../../../theme';
import { Banner, RoundButton, ThemedMap } from '../../common';
import { CreateButton } from '../list/CreateButton';
import type { WorkOrderViewProps } from '../list/WorkOrderList';
import { WorkOrderRow } from '../WorkOrderRow';
import {
  buildAreaTarget,
  buildOrdersTarget,
  buildStreetTarget,
} from './mapTargets';
import {
  buildClusterMarker,
  buildPinMarker,
  buildUserMarkers,
} from './markers';
import { OrdersAtPointSheet } from './OrdersAtPointSheet';

/** Keeps fitted orders clear of the buttons. */
const MAP_PADDING = { top: sizes.target, bottom: sizes.target };

export function WorkOrderMap({
  entries,
  queryKey,
  position,
  placeholder,
  notices,
  onOpen,
  onPositionNeeded,
}: WorkOrderViewProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { isLandscape } = useLayout();
  const { roads } = useUserServices();
  const mapRef = useRef<MapHandle>(null);
  const [initialTarget] = useState(
    () =>
      buildOrdersTarget(entries) ??
      (position ? buildStreetTarget(position) : buildAreaTarget(roads)),
  );
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [entriesAtPoint, setEntriesAtPoint] = useState<WorkOrderEntry[] | null>(
    null,
  );
  const points = useMemo(() => projectEntries(entries), [entries]);
  const clusters = useMemo(
    () => (viewport ? computeClusters(points, viewport) : []),
    [points, viewport],
  );
  const selectedEntry = useMemo(
    () => entries.find(entry => entry.order.id === selectedId),
    [entries, selectedId],
  );
  const hasPoints = points.length > 0;
  const hasShownOrdersRef = useRef(hasPoints);

  function showAllOrders(): void {
    const target = buildOrdersTarget(entries);
    if (target) {
      hasShownOrdersRef.current = true;
      mapRef.current?.moveTo(target);
    }
  }

  // The first orders, or the results of a new filter or search, must not be out of sight.
  const revealOrders = useEffectEvent(() => {
    if (viewport && (clusters.length === 0 || !hasShownOrdersRef.current)) {
      showAllOrders();
    }
  });
  const isMapReady = viewport !== null;
  useEffect(() => revealOrders(), [queryKey, hasPoints, isMapReady]);

  function showUser(): void {
    if (position) {
      mapRef.current?.moveTo(buildStreetTarget(position));
    } else {
      onPositionNeeded();
    }
  }

  function expandCluster(cluster: Cluster): void {
    const bounds = getExpansionBounds(cluster);
    setSelectedId(null);
    if (bounds) {
      mapRef.current?.moveTo({ bounds });
    } else {
      setEntriesAtPoint(cluster.entries);
    }
  }

  function buildMarker(cluster: Cluster): MapMarker {
    const priority = t(`priorities.${cluster.priority}`);
    if (cluster.entries.length > 1) {
      const orders = t('orderCount', { count: cluster.entries.length });
      return {
        ...buildClusterMarker(cluster),
        accessibilityLabel: t('map.cluster', { orders, priority }),
        onPress: () => expandCluster(cluster),
      };
    }
    const { order } = cluster.entries[0];
    return {
      ...buildPinMarker(order.id, order, {
        isDone: cluster.isDone,
        isSelected: order.id === selectedId,
      }),
      accessibilityLabel: [
        order.title,
        t('list.priorityLabel', { priority }),
        t(`statuses.${order.status}`),
      ].join(', '),
      onPress: () => setSelectedId(order.id),
    };
  }

  return (
    <View style={styles.fill}>
      <ThemedMap
        ref={mapRef}
        accessibilityLabel={t('map.label')}
        initialTarget={initialTarget}
        padding={MAP_PADDING}
        markers={[
          ...buildUserMarkers(position, t('map.myPosition')),
          ...clusters.map(buildMarker),
        ]}
        onPress={() => setSelectedId(null)}
        onViewportChange={setViewport}
        style={styles.fill}
      />
      <View style={styles.controls}>
        <RoundButton
          icon="location-arrow"
          label={t('map.locate')}
          onPress={showUser}
        />
        {hasPoints && (
          <RoundButton
            icon="expand"
            label={t('map.showAll')}
            onPress={showAllOrders}
          />
        )}
      </View>
      <View style={[styles.footer, isLandscape && styles.landscapeFooter]}>
        <CreateButton style={styles.createButton} />
        <View style={isLandscape && styles.landscapeCard}>
          {selectedEntry && (
            <WorkOrderRow
              entry={selectedEntry}
              origin={position}
              onPress={onOpen}
            />
          )}
          {!selectedEntry && (
            <ScrollView
              style={styles.notices}
              contentContainerStyle={styles.noticeList}
              alwaysBounceVertical={false}
            >
              {notices}
              {entries.length === 0 && (
                <Banner {...placeholder} message={undefined} />
              )}
            </ScrollView>
          )}
        </View>
      </View>
      <OrdersAtPointSheet
        entries={entriesAtPoint}
        origin={position}
        onOpen={onOpen}
        onClose={() => setEntriesAtPoint(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    flexDirection: 'row-reverse',
    gap: spacing.sm,
  },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  landscapeFooter: {
    maxWidth: '100%',
    flexDirection: 'row-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  landscapeCard: { width: 320 },
  notices: { maxHeight: 160, borderRadius: radii.inset },
  noticeList: { gap: 6 },
  createButton: { alignSelf: 'flex-end' },
});
