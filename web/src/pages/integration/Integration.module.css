.transport {
  display: flex;
  height: 100%;
  gap: var(--mantine-spacing-sm);
  align-items: flex-start;
  padding: var(--mantine-spacing-md);
  border-color: var(--color-border);
  background: var(--color-surface);
}

.transport:hover {
  border-color: var(--mantine-color-primary-3);
}

.transport[data-checked] {
  border-color: var(--mantine-color-primary-6);
  box-shadow: inset 0 0 0 1px var(--mantine-color-primary-6);
}

.row {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.errorTable {
  overflow-wrap: anywhere;

  th,
  td {
    padding: var(--mantine-spacing-xs) var(--mantine-spacing-md) var(--mantine-spacing-xs) 0;
    vertical-align: top;
  }

  th {
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
  }
}
