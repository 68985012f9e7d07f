import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useInspections } from '../../hooks/useInspections';
import type { LocalInspection } from '../../services/inspections/localInspection';
import { spacing } from '../../theme';
import { StateMessage } from '../common';
import { InspectionMenu } from './InspectionMenu';
import { InspectionRow } from './InspectionRow';

/** FlashList's default would keep a new first row above the visible area. */
const SHOW_NEW_ROWS = { disabled: true };

export function InspectionList(): ReactElement {
  const { t } = useTranslation('uploads');
  const navigation = useNavigation();
  const inspections = useInspections();
  // The id outlives `isVisible`, so that the sheet keeps its content while it closes.
  const [menu, setMenu] = useState({ inspectionId: '', isVisible: false });
  const menuInspection = inspections.find(({ id }) => id === menu.inspectionId);

  const openMenu = useCallback(
    (inspectionId: string) => setMenu({ inspectionId, isVisible: true }),
    [],
  );
  const renderRow = useCallback<ListRenderItem<LocalInspection>>(
    ({ item }) => <InspectionRow inspection={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  if (inspections.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <StateMessage
          icon="route"
          title={t('empty.title')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Main', { screen: 'Assess' }),
          }}
        />
      </ScrollView>
    );
  }
  return (
    <>
      <FlashList
        data={inspections}
        keyExtractor={inspection => inspection.id}
        renderItem={renderRow}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        contentContainerStyle={styles.content}
      />
      {menuInspection && (
        <InspectionMenu
          inspection={menuInspection}
          isVisible={menu.isVisible}
          onClose={() => setMenu({ ...menu, isVisible: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  emptyContent: { flexGrow: 1 },
});
