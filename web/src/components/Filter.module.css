.input,
.search {
  border-color: var(--color-border);

  &:focus {
    border-color: var(--mantine-color-primary-filled);
  }
}

.input {
  font-weight: 500;

  /* The placeholder is the filter's "all" value until the user starts to search. */
  &:not(:focus)::placeholder {
    color: var(--mantine-color-text);
  }
}

.chip {
  height: 32px;
  padding: 0 10px;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-surface);
  box-shadow: inset 0 0 0 1px var(--color-border);
  color: var(--mantine-color-dimmed);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;

  &:hover {
    color: var(--mantine-color-text);
  }

  &[aria-pressed='true'] {
    background: var(--mantine-color-primary-light);
    color: var(--mantine-color-primary-filled);
    box-shadow: inset 0 0 0 1px var(--mantine-color-primary-3);
  }
}
