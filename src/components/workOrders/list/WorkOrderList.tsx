import type { LatLng } from '@kerbline/contract';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useHeldValue } from '../../../hooks/useHeldValue';
import { useUserServices } from '../../../hooks/useServices';
import { useSteppedPosition } from '../../../hooks/useUserPosition';
import { sortEntries } from '../../../services/workOrders/workOrderQuery';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { spacing } from '../../../theme';
import { WorkOrderRow } from '../WorkOrderRow';
import { CreateButton } from './CreateButton';
import { ListPlaceholder, type Placeholder } from './ListPlaceholder';
import { ListSummary } from './ListSummary';

/** GPS drift and a walk around the site must not reorder the rows. */
const SORT_ORIGIN_STEP_M = 100;
/** Lets the last row scroll clear of the + button. */
const BOTTOM_PADDING = 84;

/** The props that the list and the map share. */
export interface WorkOrderViewProps {
  /** The orders that pass the filter and the search. */
  entries: readonly WorkOrderEntry[];
  /** Changes when the user changes the filter or the search. */
  queryKey: string;
  position: LatLng | null;
  placeholder: Placeholder;
  /** Banners to show above the orders. */
  notices: ReactElement;
  onOpen(workOrderId: string): void;
  onPositionNeeded(): void;
}

export function WorkOrderList({
  entries,
  queryKey,
  position,
  placeholder,
  notices,
  onOpen,
  onPositionNeeded,
}: WorkOrderViewProps): ReactElement {
  const { workOrders } = useUserServices();
  const listRef = useRef<FlashListRef<WorkOrderEntry>>(null);
  const sortOrder = useStore(workOrders.view, state => state.sortOrder);
  const sortOrigin = useSteppedPosition(position, SORT_ORIGIN_STEP_M);
  const [isTouching, setIsTouching] = useState(false);
  const [isDragging, setIsDragging] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const sortedEntries = useMemo(
    () => sortEntries(entries, sortOrder, sortOrigin),
    [entries, sortOrder, sortOrigin],
  );
  // A native scroll cancels the touch, so both states are needed to keep rows still under the finger.
  const isHeld = isTouching || isDragging;
  const rows = useHeldValue(sortedEntries, isHeld);
  const heldNotices = useHeldValue(notices, isHeld);

  useEffect(() => {
    listRef.current?.scrollToOffset({
      offset: 0,
      animated: false,
      skipFirstItemOffset: true,
    });
  }, [queryKey, sortOrder]);

  const renderRow = useCallback<ListRenderItem<WorkOrderEntry>>(
    ({ item }) => (
      <View style={styles.row}>
        <WorkOrderRow entry={item} origin={position} onPress={onOpen} />
      </View>
    ),
    [position, onOpen],
  );

  async function refreshOrders(): Promise<void> {
    setIsDragging(false);
    setIsRefreshing(true);
    await workOrders.syncNow();
    setIsRefreshing(false);
  }

  return (
    <>
      <View
        testID="work-order-list"
        style={styles.list}
        onTouchStart={() => setIsTouching(true)}
        onTouchEnd={() => setIsTouching(false)}
        onTouchCancel={() => setIsTouching(false)}
      >
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={entry => entry.order.id}
          ListHeaderComponent={
            <View style={styles.header}>
              {heldNotices}
              {rows.length > 0 && (
                <ListSummary
                  orderCount={rows.length}
                  hasPosition={position !== null}
                  onPositionNeeded={onPositionNeeded}
                />
              )}
            </View>
          }
          ListEmptyComponent={<ListPlaceholder {...placeholder} />}
          contentContainerStyle={styles.content}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          refreshing={isRefreshing}
          onRefresh={refreshOrders}
          onScrollBeginDrag={() => setIsDragging(true)}
          onScrollEndDrag={() => setIsDragging(false)}
        />
      </View>
      <CreateButton style={styles.createButton} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: BOTTOM_PADDING },
  header: { gap: 6 },
  row: { paddingBottom: spacing.md },
  createButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
