import type { ReactElement } from 'react';

import { Chip, type ChipContent } from './Chip';
import { Grid } from './Layout';

export interface Choice<Value> extends ChipContent {
  value: Value;
}

interface Props<Value> {
  /** The name that a screen reader speaks for the group. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** See `Grid`. Without it the choices form one column. */
  minColumnWidth?: number;
  columnCounts?: number[];
}

export function ChoiceGroup<Value>({
  label,
  choices,
  value,
  onChange,
  minColumnWidth = Infinity,
  columnCounts,
}: Props<Value>): ReactElement {
  return (
    <Grid
      collapsable={false}
      role="radiogroup"
      aria-label={label}
      minColumnWidth={minColumnWidth}
      columnCounts={columnCounts}
    >
      {choices.map(({ value: choiceValue, ...content }) => (
        <Chip
          key={content.label}
          {...content}
          role="radio"
          isSelected={choiceValue === value}
          onPress={() => onChange(choiceValue)}
        />
      ))}
    </Grid>
  );
}
