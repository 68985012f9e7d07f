import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TITLE_LENGTH,
  WORK_ORDER_PRIORITIES,
  type WorkOrderContent,
} from '@kerbline/contract';
import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, SegmentedControl } from '../../common';
import { CategoryField } from './CategoryField';
import { LimitedTextField } from './LimitedTextField';

interface ContentFieldsProps {
  control: Control<WorkOrderContent>;
  /** A control inside the description field. */
  descriptionAccessory?: ReactNode;
}

/** Title, category, priority and description. */
export function ContentFields({
  control,
  descriptionAccessory,
}: ContentFieldsProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { field: title, fieldState: titleState } = useController({
    control,
    name: 'title',
  });
  const { field: category } = useController({ control, name: 'category' });
  const { field: priority } = useController({ control, name: 'priority' });
  const { field: description } = useController({
    control,
    name: 'description',
  });
  return (
    <>
      <LimitedTextField
        ref={title.ref}
        label={t('fields.title')}
        placeholder={t('editor.titlePlaceholder')}
        enterKeyHint="done"
        lengthLimit={MAX_TITLE_LENGTH}
        value={title.value}
        error={
          titleState.invalid ? t('editor.errors.titleRequired') : undefined
        }
        onChangeText={title.onChange}
      />
      <CategoryField value={category.value} onChange={category.onChange} />
      <Field label={t('fields.priority')}>
        <SegmentedControl
          label={t('fields.priority')}
          options={WORK_ORDER_PRIORITIES.map(value => ({
            value,
            label: t(`priorities.${value}`),
          }))}
          value={priority.value}
          onChange={priority.onChange}
        />
      </Field>
      <LimitedTextField
        ref={description.ref}
        multiline
        label={t('fields.description')}
        placeholder={t('editor.descriptionPlaceholder')}
        lengthLimit={MAX_DESCRIPTION_LENGTH}
        value={description.value}
        accessory={descriptionAccessory}
        onChangeText={description.onChange}
      />
    </>
  );
}
