import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Row';
import type { Option } from './SegmentedControl';
import { Sheet, type SheetProps } from './Sheet';

export interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice; choosing closes the sheet. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {options.map(option => (
        <Row
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          description={option.description}
          isChecked={option.value === value}
          accessory={
            option.value === value && (
              <Icon name="circle-check" size={20} color="accent" />
            )
          }
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
        />
      ))}
    </Sheet>
  );
}
