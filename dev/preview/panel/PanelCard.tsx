import { useState, type PropsWithChildren, type ReactElement } from 'react';
import type { BrowserPhone } from '../phone/BrowserPhone';
import {
  getSelectedOption,
  listOptions,
  selectOption,
  type ChoiceLabel,
} from './choices';

export interface PhoneProps {
  phone: BrowserPhone;
}

function Choice({
  phone,
  label,
}: PhoneProps & { label: ChoiceLabel }): ReactElement {
  const [selectedOption, setSelectedOption] = useState(() =>
    getSelectedOption(label),
  );
  return (
    <fieldset>
      <legend>{label}</legend>
      <div className="options">
        {listOptions(label).map(option => (
          <button
            key={option}
            aria-pressed={option === selectedOption}
            onClick={() => {
              setSelectedOption(option);
              selectOption(phone, label, option);
            }}
          >
            {option}
          </button>
        ))}
      </div>
    </fieldset>
  );
}

export function PanelCard({
  phone,
  title,
  choices = [],
  children,
}: PropsWithChildren<
  PhoneProps & { title: string; choices?: ChoiceLabel[] }
>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {choices.map(label => (
        <Choice key={label} phone={phone} label={label} />
      ))}
      {children}
    </section>
  );
}
