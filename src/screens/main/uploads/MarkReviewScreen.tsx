import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  NavigationBar,
  Screen,
  StateMessage,
  Typography,
} from '../../../components/common';
import { WorkOrderRow } from '../../../components/workOrders/WorkOrderRow';
import { useMarkedEntries } from '../../../hooks/useMarkedEntries';
import { useUserServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import type { RootScreenProps } from '../../../types/navigation';

export function MarkReviewScreen({
  navigation,
}: RootScreenProps<'MarkReview'>): ReactElement {
  const { t } = useTranslation('handsFree', { keyPrefix: 'review' });
  const { damageMarks } = useUserServices();
  const entries = useMarkedEntries();
  const openOrder = (workOrderId: string): void =>
    navigation.navigate('WorkOrderDetail', { workOrderId });

  function finishReview(): void {
    damageMarks.finishReview();
    navigation.goBack();
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationBar title={t('title')} />}
      footer={
        <Button icon="check" label={t('finish')} onPress={finishReview} />
      }
    >
      {entries.length === 0 ? (
        <StateMessage icon="check" title={t('empty')} />
      ) : (
        <FlashList
          data={entries}
          keyExtractor={entry => entry.order.id}
          ListHeaderComponent={
            <Typography color="onSurfaceVariant" style={styles.item}>
              {t('hint')}
            </Typography>
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              <WorkOrderRow entry={item} origin={null} onPress={openOrder} />
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
