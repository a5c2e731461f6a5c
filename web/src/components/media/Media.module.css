.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(var(--tile-width), 1fr));
  gap: var(--mantine-spacing-sm);
}

.tile {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  aspect-ratio: 10 / 7;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--mantine-color-primary-light);
  color: var(--mantine-color-primary-filled);
  font-size: var(--mantine-font-size-sm);
  text-align: center;

  &:hover {
    filter: brightness(0.95);
  }

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.stage {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  height: calc(90dvh - 150px);
  min-width: 0;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);

  img,
  video {
    width: 100%;
    height: 100%;
    object-fit: contain;
  }

  audio {
    width: min(480px, 90%);
  }
}
