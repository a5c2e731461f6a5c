.root {
  padding: 0 var(--mantine-spacing-lg) var(--mantine-spacing-lg);
}

.header {
  position: sticky;
  z-index: 1;
  top: 0;
  margin: 0 calc(-1 * var(--mantine-spacing-lg)) calc(-1 * var(--mantine-spacing-sm));
  padding: var(--mantine-spacing-lg) var(--mantine-spacing-lg) var(--mantine-spacing-sm);
  background: var(--color-background);
}

.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);

  &[data-align='start'] {
    align-items: start;
  }

  @container (width >= 700px) {
    grid-auto-flow: column;
  }
}

.rows {
  max-height: 480px;
  margin: 0;
  overflow-y: auto;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px var(--mantine-spacing-md);
  min-height: 45px;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-md);
  overflow-wrap: anywhere;

  & + & {
    border-top: 1px solid var(--color-border);
  }

  dd {
    flex: none;
    max-width: 55%;
    margin: 0;
    font-weight: 600;
    text-align: right;
  }

  &[data-stacked] {
    flex-direction: column;
    align-items: stretch;
    padding-block: var(--mantine-spacing-sm);

    dd {
      max-width: none;
      font-weight: 500;
      text-align: left;
    }
  }
}

.userText {
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.mapLabel {
  padding: 0 4px;
  border-radius: var(--mantine-radius-xs);
  background: color-mix(in srgb, var(--color-surface) 85%, transparent);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.fix {
  position: relative;
  width: 16px;
  height: 16px;
  border: 3px solid var(--color-surface);
  border-radius: 50%;
  background: currentColor;
  box-shadow: 0 0 0 7px color-mix(in srgb, currentColor 22%, transparent);

  .mapLabel {
    position: absolute;
    top: -5px;
    left: 24px;
  }

  &[data-label-side='left'] .mapLabel {
    right: 24px;
    left: auto;
  }
}
