import type { ReactElement } from 'react';
import { useTextStyle } from '../../hooks/useTextStyle';
import { Chip } from '../common/Chip';
import { CellGrid } from './CellGrid';

/** Fits a label of four characters, such as 12/8. */
const MIN_CHIP_WIDTH_EM = 3.3;

interface CommonValueChipsProps<Value> {
  /** The accessible label of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
}

/** Common values that one tap sets. No chip is selected while `value` is another one. */
export function CommonValueChips<Value>({
  label,
  options,
  value,
  formatValue,
  onChange,
}: CommonValueChipsProps<Value>): ReactElement {
  const { fontSize } = useTextStyle('numeralSmall');

  return (
    <CellGrid
      role="radiogroup"
      aria-label={label}
      minCellWidth={MIN_CHIP_WIDTH_EM * fontSize}
      gap={6}
    >
      {options.map((option) => (
        <Chip
          key={formatValue(option)}
          label={formatValue(option)}
          textVariant="numeralSmall"
          isSelected={formatValue(option) === formatValue(value)}
          onPress={() => onChange(option)}
        />
      ))}
    </CellGrid>
  );
}
