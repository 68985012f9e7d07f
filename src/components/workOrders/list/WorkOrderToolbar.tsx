import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useLayout } from '../../../hooks/useLayout';
import { useUserServices } from '../../../hooks/useServices';
import { countActiveFilters } from '../../../services/workOrders/workOrderQuery';
import type { WorkOrderEntry } from '../../../services/workOrders/workOrderRepository';
import { spacing } from '../../../theme';
import { RoundButton, SegmentedControl, TextField } from '../../common';
import { ExportOrdersButton } from '../../results/export/ExportOrdersButton';
import { FilterSheet } from './FilterSheet';

const MAX_SEARCH_LENGTH = 100;

interface WorkOrderToolbarProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  matchingEntries: readonly WorkOrderEntry[];
  onSearchTextChange(searchText: string | null): void;
}

export function WorkOrderToolbar({
  searchText,
  matchingEntries,
  onSearchTextChange,
}: WorkOrderToolbarProps): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const { isNarrow } = useLayout();
  const { view } = useUserServices().workOrders;
  const { mode, filter } = useStore(view);
  const [isFilterVisible, setIsFilterVisible] = useState(false);
  const activeCount = countActiveFilters(filter);
  const isSearching = searchText !== null;

  return (
    <View style={[styles.toolbar, isNarrow && styles.narrow]}>
      <View style={styles.fill}>
        {isSearching ? (
          <TextField
            autoFocus
            isLabelHidden
            label={t('list.searchPlaceholder')}
            placeholder={t('list.searchPlaceholder')}
            icon="magnifying-glass"
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={MAX_SEARCH_LENGTH}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        ) : (
          <SegmentedControl
            label={t('list.viewMode')}
            options={[
              {
                value: 'list',
                label: t('common:list'),
                icon: isNarrow ? undefined : 'list',
              },
              {
                value: 'map',
                label: t('common:map'),
                icon: isNarrow ? undefined : 'map',
              },
            ]}
            value={mode}
            onChange={newMode => view.setState({ mode: newMode })}
          />
        )}
      </View>
      <RoundButton
        icon={isSearching ? 'xmark' : 'magnifying-glass'}
        label={isSearching ? t('list.closeSearch') : t('list.search')}
        onPress={() => onSearchTextChange(isSearching ? null : '')}
      />
      <RoundButton
        icon="sliders"
        label={
          activeCount > 0
            ? t('filter.buttonLabel', { activeCount })
            : t('filter.title')
        }
        badgeCount={activeCount}
        onPress={() => setIsFilterVisible(true)}
      />
      <ExportOrdersButton entries={matchingEntries} />
      <FilterSheet
        isVisible={isFilterVisible}
        matchCount={matchingEntries.length}
        onClose={() => setIsFilterVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
  },
  narrow: { gap: spacing.xs },
  fill: { flex: 1 },
});
