.scrollArea {
  min-height: 0;
  overflow: auto;
}

.questionGrid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(320px, 1fr));
  gap: var(--mantine-spacing-md);
}
