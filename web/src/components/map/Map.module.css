.frame {
  position: relative;
  display: flex;
  height: 100%;
  min-height: 264px;
  overflow: hidden;
  isolation: isolate;
  background: var(--mantine-color-muted-light);

  .canvas {
    position: absolute;
    inset: 0;
    font-family: inherit;
  }

  :global(.maplibregl-ctrl-scale) {
    border-width: 0 0 2px;
    border-color: var(--mantine-color-dimmed);
    background: color-mix(in srgb, var(--color-surface) 85%, transparent);
    color: var(--mantine-color-text);
    font-size: var(--mantine-font-size-xs);
  }

  :global(.maplibregl-ctrl-group) {
    overflow: hidden;
    border-radius: var(--mantine-radius-sm);
    box-shadow: 0 0 0 1px var(--color-border);
  }
}
