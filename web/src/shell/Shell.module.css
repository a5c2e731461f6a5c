.root {
  display: flex;
  height: 100dvh;
}

.sidebar,
.drawer,
.topBar {
  --color-overlay: color-mix(in srgb, var(--color-surface) 14%, transparent);
  --color-secondary: color-mix(in srgb, var(--color-surface) 80%, var(--color-navy));

  background: var(--color-navy);
  color: var(--color-surface);

  :focus-visible {
    outline-color: var(--color-surface);
  }
}

.sidebar,
.drawer {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 228px;
  height: 100dvh;
  padding: var(--mantine-spacing-sm);
  overflow-y: auto;
}

.topBar {
  display: none;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
}

@media (width < 1024px) {
  .sidebar {
    display: none;
  }

  .topBar {
    display: flex;
  }
}

.logo {
  padding: 8px 10px 22px;
}

.link,
.account {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: 42px;
  margin-bottom: 2px;
  padding: 0 var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: var(--color-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-decoration: none;

  &:hover {
    background: color-mix(in srgb, var(--color-overlay) 50%, transparent);
    color: var(--color-surface);
  }

  /* The router marks a link as pending while the code of its page is downloaded. */
  &[aria-current],
  &:global(.pending) {
    background: var(--color-overlay);
    color: var(--color-surface);
  }
}

.account {
  margin-top: auto;
  padding: var(--mantine-spacing-xs);
  gap: var(--mantine-spacing-xs);
}

.count {
  margin-left: auto;
  padding: 2px 8px;
  border-radius: var(--mantine-radius-sm);
  background: var(--color-overlay);
  color: var(--color-surface);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.content {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.main {
  position: relative;
  flex: 1;
  min-height: 0;
  overflow: auto;
  outline: none;
}

.skipLink {
  position: fixed;
  z-index: 1;
  top: 8px;
  left: 8px;

  &:not(:focus) {
    translate: 0 -200%;
  }
}
