.frame {
  min-height: 0;
  overflow: auto;
}

.table {
  width: 100%;
  min-width: 720px;
  border-spacing: 0;
  table-layout: fixed;

  th,
  td {
    border-bottom: 1px solid var(--color-border);
    text-align: left;
    vertical-align: top;
  }

  td {
    padding: 6px;
    border-left: 1px solid var(--color-border);
  }

  tbody tr:last-child > * {
    border-bottom: none;
  }

  th {
    padding: var(--mantine-spacing-sm);
    background: var(--color-surface);
    font-weight: 500;
  }

  th:first-child {
    position: sticky;
    z-index: 1;
    left: 0;
    width: 150px;
    padding-left: var(--mantine-spacing-md);
  }

  thead th {
    position: sticky;
    z-index: 2;
    top: 0;
    color: var(--mantine-color-dimmed);
    font-size: var(--mantine-font-size-xs);

    &:first-child {
      z-index: 3;
    }

    &[aria-current] {
      background: var(--mantine-color-primary-light);
      color: var(--mantine-color-primary-filled);
      font-weight: 600;
    }
  }
}

.task {
  display: flex;
  align-items: center;
  gap: 4px;
  height: 24px;
  padding: 0 6px;
  border-radius: var(--mantine-radius-sm);
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;

  &:hover {
    box-shadow: inset 0 0 0 1px currentColor;
  }

  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

/* Beside the sidebar, a 1024 px window leaves 88 px for a day. */
@media (width < 1200px) {
  .table {
    td {
      padding: 3px;
    }
    th {
      padding-inline: var(--mantine-spacing-xs);
    }
    th:first-child {
      width: 112px;
      padding-left: var(--mantine-spacing-sm);
    }
  }

  .task {
    gap: 2px;
    padding: 0 4px;
  }
}

.add {
  margin-left: auto;

  @media (hover: hover) {
    td:not(:hover) &:not(:focus-visible) {
      opacity: 0;
    }
  }
}
