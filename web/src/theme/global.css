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

/* An invalid field has a red border and message. A red placeholder would pass for its value. */
.mantine-Input-wrapper[data-error] {
  --input-color: var(--mantine-color-text);
  --input-placeholder-color: var(--mantine-color-placeholder);
  --input-section-color: var(--mantine-color-dimmed);
}

/* A locked form still has to show what it is saving. */
.mantine-Input-input:is(:disabled, [data-disabled], :has(input:disabled)) {
  background: var(--color-background);
  opacity: 1;
}

.mantine-DataList-item {
  border-color: var(--color-border);
}

/* Replaces Mantine's two-way chevron with `chevron-down` of Material Community Icons. */
.mantine-ComboboxChevron-chevron {
  background: currentColor;
  mask: url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="M7.41 8.58 12 13.17l4.59-4.59L18 10l-6 6-6-6z"/></svg>');
}
