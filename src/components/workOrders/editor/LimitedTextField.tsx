import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { TextField } from '../../common';

/** The character count appears from this fraction of the limit. */
const COUNT_THRESHOLD = 0.75;

type LimitedTextFieldProps = ComponentProps<typeof TextField> & {
  value: string;
  lengthLimit: number;
};

/** Reports text over `lengthLimit` and never cuts it, so that nothing pasted or dictated is lost. */
export function LimitedTextField({
  lengthLimit,
  note,
  error,
  ...props
}: LimitedTextFieldProps): ReactElement {
  const { t } = useTranslation('workOrders');
  const { formatNumber } = useFormatters();
  const { length } = props.value;
  const maxLength = formatNumber(lengthLimit);
  return (
    <TextField
      {...props}
      note={
        length >= lengthLimit * COUNT_THRESHOLD
          ? t('editor.characterCount', {
              length: formatNumber(length),
              maxLength,
            })
          : note
      }
      error={
        length > lengthLimit ? t('editor.errors.tooLong', { maxLength }) : error
      }
    />
  );
}
