.root {
  padding: 40px var(--mantine-spacing-lg);
  border: 2px dashed var(--mantine-color-gray-4);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-background);
  cursor: pointer;

  &:hover,
  &:focus-visible,
  &[data-active] {
    border-color: var(--mantine-color-primary-filled);
    background: var(--mantine-color-primary-light);
    outline: none;
  }
}
