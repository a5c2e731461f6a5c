.root,
.panel {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

.root {
  margin-top: calc(-1 * var(--mantine-spacing-xs));
}

.panel {
  gap: var(--mantine-spacing-sm);
  padding-top: var(--mantine-spacing-md);

  &:empty {
    display: none;
  }
}

.tab {
  color: var(--mantine-color-dimmed);
  font-weight: 600;

  &[data-active] {
    color: var(--mantine-color-primary-filled);
  }
}
