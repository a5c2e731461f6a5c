.figure {
  flex: 1 1 0;
  min-width: max-content;
  color: inherit;
  text-decoration: none;

  /* Three cards and two, instead of four and one. */
  @media (max-width: 1279px) {
    flex-basis: 30%;
  }

  &:hover {
    border-color: var(--mantine-color-primary-filled);
  }
}

.linkRow {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: 10px var(--mantine-spacing-md);

  & + & {
    border-top: 1px solid var(--color-border);
  }

  &:hover {
    background: var(--color-background);
  }

  &:focus-visible {
    outline-offset: -2px;
  }
}

/* The card already draws the frame. */
.workerTable > * {
  border: none;
}
