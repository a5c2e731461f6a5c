import { ThemeIcon } from '@mantine/core';
import type { Tone } from '@shelfroute/core/theme';

import { Icon } from './Icon';

interface IconTileProps {
  path: string;
  tone?: Tone;
  size?: number;
}

export function IconTile({ path, tone = 'primary', size = 40 }: IconTileProps) {
  return (
    <ThemeIcon variant="light" color={tone} size={size}>
      <Icon path={path} size={size * 0.55} />
    </ThemeIcon>
  );
}
