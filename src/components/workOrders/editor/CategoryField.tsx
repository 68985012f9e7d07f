import {
  WORK_ORDER_CATEGORIES,
  type WorkOrderCategory,
} from '@kerbline/contract';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { spacing } from '../../../theme';
import { Chip, Field } from '../../common';
import { CATEGORY_ICONS } from '../categoryIcons';

/** How much of the previous chip stays visible, as the cue to scroll back. */
const PEEK_WIDTH = 56;

interface CategoryFieldProps {
  value: WorkOrderCategory;
  onChange(category: WorkOrderCategory): void;
}

export function CategoryField({
  value,
  onChange,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const scrollRef = useRef<ScrollView>(null);

  function revealIfSelected(
    category: WorkOrderCategory,
    event: LayoutChangeEvent,
  ): void {
    if (category === value) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, event.nativeEvent.layout.x - PEEK_WIDTH),
        animated: false,
      });
    }
  }

  return (
    <Field label={t('fields.category')}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="radiogroup"
        aria-label={t('fields.category')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {WORK_ORDER_CATEGORIES.map(category => (
          <View
            key={category}
            onLayout={event => revealIfSelected(category, event)}
          >
            <Chip
              role="radio"
              label={t(`categories.${category}`)}
              icon={CATEGORY_ICONS[category]}
              isSelected={category === value}
              onPress={() => onChange(category)}
            />
          </View>
        ))}
      </ScrollView>
    </Field>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
