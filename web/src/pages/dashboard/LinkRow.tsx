import { Box, Text, UnstyledButton } from '@mantine/core';
import { mdiChevronRight } from '@mdi/js';
import { colors, type Tone } from '@shelfroute/core/theme';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import classes from './Dashboard.module.css';

interface LinkRowProps {
  to: string;
  /** A path from `@mdi/js`. */
  icon: string;
  tone: Tone;
  title: string;
  detail: ReactNode;
  aside?: ReactNode;
}

export function LinkRow({ to, icon, tone, title, detail, aside }: LinkRowProps) {
  return (
    <UnstyledButton component={Link} to={to} className={classes.linkRow}>
      <IconTile path={icon} tone={tone} />
      <Box flex={1} miw={0}>
        <Text size="sm" fw={600}>
          {title}
        </Text>
        <Text size="xs" c="dimmed">
          {detail}
        </Text>
      </Box>
      {aside}
      <Icon path={mdiChevronRight} color={colors.muted} />
    </UnstyledButton>
  );
}
