import {
  WORK_ORDER_CATEGORIES,
  WORK_ORDER_PRIORITIES,
  WORK_ORDER_STATUSES,
} from '@kerbline/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useUserServices } from '../../../hooks/useServices';
import {
  countActiveFilters,
  EMPTY_FILTER,
  type WorkOrderFilter,
} from '../../../services/workOrders/workOrderQuery';
import { spacing } from '../../../theme';
import { Chip, Field, Sheet, SwitchRow, type Option } from '../../common';
import { ButtonRow } from '../ButtonRow';
import { CATEGORY_ICONS } from '../categoryIcons';

interface ChipGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  values: Value[];
  onChange(values: Value[]): void;
}

function ChipGroup<Value extends string>({
  label,
  options,
  values,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value)
        ? values.filter(other => other !== value)
        : [...values, value],
    );
  }

  return (
    <Field label={label}>
      <View style={styles.chips}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            icon={option.icon}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

interface FilterSheetProps {
  isVisible: boolean;
  matchCount: number;
  onClose(): void;
}

/** Each change applies at once. */
export function FilterSheet({
  isVisible,
  matchCount,
  onClose,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { view } = useUserServices().workOrders;
  const filter = useStore(view, state => state.filter);
  const changeFilter = (changes: Partial<WorkOrderFilter>): void =>
    view.setState({ filter: { ...filter, ...changes } });

  return (
    <Sheet isVisible={isVisible} title={t('filter.title')} onClose={onClose}>
      <ChipGroup
        label={t('fields.status')}
        options={WORK_ORDER_STATUSES.map(value => ({
          value,
          label: t(`statuses.${value}`),
        }))}
        values={filter.statuses}
        onChange={statuses => changeFilter({ statuses })}
      />
      <ChipGroup
        label={t('fields.priority')}
        options={WORK_ORDER_PRIORITIES.map(value => ({
          value,
          label: t(`priorities.${value}`),
        }))}
        values={filter.priorities}
        onChange={priorities => changeFilter({ priorities })}
      />
      <ChipGroup
        label={t('fields.category')}
        options={WORK_ORDER_CATEGORIES.map(value => ({
          value,
          label: t(`categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
        values={filter.categories}
        onChange={categories => changeFilter({ categories })}
      />
      <SwitchRow
        icon="user"
        label={t('filter.mineOnly')}
        description={t('filter.mineOnlyDescription')}
        isOn={filter.isMineOnly}
        onChange={isMineOnly => changeFilter({ isMineOnly })}
      />
      <ButtonRow
        buttons={[
          {
            label: t('filter.reset'),
            variant: 'secondary',
            isDisabled: countActiveFilters(filter) === 0,
            onPress: () => changeFilter(EMPTY_FILTER),
          },
          {
            label: t('filter.show', { count: matchCount }),
            onPress: onClose,
          },
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginBottom: spacing.xs,
  },
});
