/* Stays in view when a dialog is taller than the window, and spans the dialog's padding. */
.root {
  position: sticky;
  bottom: 0;
  z-index: 10;
  margin: 0 calc(-1 * var(--mb-padding)) calc(-1 * var(--mb-padding));
  padding: var(--mantine-spacing-sm) var(--mb-padding);
  background: var(--color-surface);
  border-top: 1px solid var(--color-border);
}
