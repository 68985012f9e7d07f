import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { usePlaceholder } from '../../../components/workOrders/list/ListPlaceholder';
import { WorkOrderList } from '../../../components/workOrders/list/WorkOrderList';
import { WorkOrderNotices } from '../../../components/workOrders/list/WorkOrderNotices';
import { WorkOrderToolbar } from '../../../components/workOrders/list/WorkOrderToolbar';
import { usePositionRequest } from '../../../components/workOrders/map/usePositionRequest';
import { WorkOrderMap } from '../../../components/workOrders/map/WorkOrderMap';
import { ConflictSheet } from '../../../components/workOrders/sync/ConflictSheet';
import { useConflictPrompt } from '../../../components/workOrders/sync/useConflictPrompt';
import { useHeldValue } from '../../../hooks/useHeldValue';
import { useUserServices } from '../../../hooks/useServices';
import {
  useSteppedPosition,
  useUserPosition,
} from '../../../hooks/useUserPosition';
import {
  useEntrySearch,
  useUnsentEntries,
  useWorkOrderEntries,
} from '../../../hooks/useWorkOrders';
import {
  EMPTY_FILTER,
  filterEntries,
} from '../../../services/workOrders/workOrderQuery';
import { spacing } from '../../../theme';

/** Keeps GPS noise from redrawing the distances every second. */
const POSITION_STEP_M = 10;

export function WorkOrdersScreen(): ReactElement {
  const navigation = useNavigation();
  const { workOrders, context } = useUserServices();
  const { userId } = context.profile;
  const { mode, filter } = useStore(workOrders.view);
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const userPosition = useUserPosition();
  const position = useSteppedPosition(userPosition.fix, POSITION_STEP_M);
  const { requestPosition, accessDialog } = usePositionRequest(userPosition);
  const unsentEntries = useUnsentEntries();
  const conflictPrompt = useConflictPrompt(
    unsentEntries.find(entry => entry.syncState === 'conflict'),
  );
  const searchEntries = useEntrySearch();

  // A hidden tab does not filter and sort, so that a save elsewhere costs the same at any order count.
  const entries = useHeldValue(useWorkOrderEntries(), !useIsFocused());
  const matchingEntries = useMemo(
    () =>
      searchEntries(filterEntries(entries, filter, userId), deferredSearchText),
    [entries, filter, userId, searchEntries, deferredSearchText],
  );

  const placeholder = usePlaceholder(entries.length > 0, () => {
    setSearchText(null);
    workOrders.view.setState({ filter: EMPTY_FILTER });
  });
  const openOrder = useCallback(
    (workOrderId: string) =>
      navigation.navigate('WorkOrderDetail', { workOrderId }),
    [navigation],
  );
  const WorkOrderView = mode === 'list' ? WorkOrderList : WorkOrderMap;

  return (
    <View style={styles.screen}>
      <View style={styles.header}>
        <WorkOrderToolbar
          searchText={searchText}
          matchingEntries={matchingEntries}
          onSearchTextChange={setSearchText}
        />
      </View>
      <WorkOrderView
        entries={matchingEntries}
        queryKey={JSON.stringify([filter, deferredSearchText])}
        position={position}
        placeholder={placeholder}
        notices={
          <WorkOrderNotices
            unsentEntries={unsentEntries}
            onReviewConflict={conflictPrompt.openPrompt}
          />
        }
        onOpen={openOrder}
        onPositionNeeded={requestPosition}
      />
      <ConflictSheet
        entry={conflictPrompt.entry}
        onClose={conflictPrompt.closePrompt}
      />
      {accessDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
