.root {
  position: relative;
  flex: 0 1 auto;
  min-height: 0;
  overflow: auto;
}

.table {
  th,
  td {
    padding: 6px var(--mantine-spacing-xs);

    &:first-child {
      padding-left: var(--mantine-spacing-md);
    }

    &:last-child {
      padding-right: var(--mantine-spacing-md);
    }
  }

  /* Keeps a number apart from the text in the next column. */
  [data-align='right'] + [data-align='left'] {
    padding-left: var(--mantine-spacing-lg);
  }

  th {
    height: 44px;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);
    font-weight: 500;
    box-shadow: inset 0 -1px var(--color-border);
  }

  td {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  thead tr,
  .row:last-child {
    border-bottom: none;
  }
}

.row {
  height: 48px;

  &[tabindex]:hover {
    background: var(--color-background);
    cursor: pointer;
  }

  &[data-selected],
  &[data-selected][tabindex]:hover {
    background: var(--mantine-color-primary-light);
  }

  &:focus-visible {
    outline: 2px solid var(--mantine-color-primary-filled);
    outline-offset: -2px;
  }
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
  font: inherit;
  text-align: inherit;

  &:hover,
  [aria-sort] > & {
    color: var(--mantine-color-text);
  }
}
