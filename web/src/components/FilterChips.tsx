import { Group, UnstyledButton } from '@mantine/core';

import classes from './Filter.module.css';

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string; count?: number | string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value extends string>(props: FilterChipsProps<Value>) {
  return (
    <Group role="group" aria-label={props.label} gap={4}>
      {props.options.map(({ value, label, count }) => (
        <UnstyledButton
          key={value}
          className={classes.chip}
          aria-pressed={value === props.value}
          onClick={() => props.onChange(value)}
        >
          {count ? `${label} ${count}` : label}
        </UnstyledButton>
      ))}
    </Group>
  );
}
