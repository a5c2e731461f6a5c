.root {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 7fr);
  min-height: 100dvh;
}

.brand {
  display: flex;
  flex-direction: column;
  padding: var(--mantine-spacing-xl) 48px;
  background: var(--color-navy);
  color: var(--color-surface);
}

.introduction {
  max-width: 460px;
  margin-block: auto;
}

.main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  place-items: center;
  padding: var(--mantine-spacing-lg);
  background: var(--color-surface);
}

@media (width < 900px) {
  .root {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .brand {
    padding: var(--mantine-spacing-md) var(--mantine-spacing-lg);
  }

  .introduction {
    display: none;
  }
}
