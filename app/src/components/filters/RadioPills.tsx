import type { ReactElement } from 'react';
import { Pill } from './Pill';
import { PillRow } from './PillRow';

interface Props<Option> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option[];
  selectedOption: Option;
  getOptionLabel: (option: Option) => string;
  onSelect: (option: Option) => void;
}

export function RadioPills<Option>({
  label,
  options,
  selectedOption,
  getOptionLabel,
  onSelect,
}: Props<Option>): ReactElement {
  return (
    <PillRow role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={String(option)}
          variant="sort"
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </PillRow>
  );
}
