import { useState, type ReactElement } from 'react';
import type { IconName } from './Icon';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Row } from './Row';

interface ChoiceRowProps<Value> extends Pick<
  OptionSheetProps<Value>,
  'options' | 'value' | 'onChange' | 'subtitle'
> {
  label: string;
  icon: IconName;
}

/** A row that shows the chosen option and opens a sheet with all options. */
export function ChoiceRow<Value extends string>({
  label,
  icon,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedOption = sheetProps.options.find(
    option => option.value === sheetProps.value,
  );
  return (
    <>
      <Row
        label={label}
        icon={icon}
        value={selectedOption?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        {...sheetProps}
        title={label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
