import { Box, Text } from '@mantine/core';

/** A name above a muted detail, each truncated to one line. */
export function TwoLineText({
  primary,
  secondary,
}: {
  primary: string;
  secondary?: string | null;
}) {
  return (
    <Box miw={0}>
      <Text size="sm" fw={600} title={primary} truncate>
        {primary}
      </Text>
      {secondary && (
        <Text size="xs" c="dimmed" title={secondary} truncate>
          {secondary}
        </Text>
      )}
    </Box>
  );
}
