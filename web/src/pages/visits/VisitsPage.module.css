.root {
  display: grid;
  grid-template: minmax(0, 1fr) / clamp(280px, 26%, 340px) minmax(0, 1fr);
  height: 100%;
}

.queue {
  display: flex;
  flex-direction: column;
  min-height: 0;
  border-right: 1px solid var(--color-border);
  background: var(--color-surface);
}

.list {
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow-y: auto;
  border-top: 1px solid var(--color-border);
}

.footer {
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-top: 1px solid var(--color-border);

  &:empty {
    display: none;
  }
}

.row {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  min-height: 62px;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  border-bottom: 1px solid var(--color-border);

  &:hover {
    background: var(--color-background);
  }

  &[aria-current='true'] {
    background: var(--mantine-color-primary-light);
    box-shadow: inset 3px 0 var(--mantine-color-primary-filled);
  }

  &:focus-visible {
    outline-offset: -2px;
  }
}

.review {
  container-type: inline-size;
  position: relative;
  display: flex;
  flex-direction: column;
  overflow-y: auto;
}

@media (width < 768px) {
  .root {
    grid-template: 420px auto / minmax(0, 1fr);
    height: auto;
  }
}
