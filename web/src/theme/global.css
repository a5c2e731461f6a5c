body {
  background: var(--color-background);
  font-size: var(--mantine-font-size-sm);
}

/* Money, times and quantities. Inter's tabular set also widens hyphens, so it is not the default. */
.tabular {
  font-variant-numeric: tabular-nums;
}

.mantine-Checkbox-input,
.mantine-Radio-radio {
  &:enabled:not(:checked, [data-indeterminate], [data-error]) {
    border-color: var(--color-outline);
  }
}
