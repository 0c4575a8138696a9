/** A hairline card, with an optional heading and an action beside it. */
import { Group, Paper, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface PanelProps {
  title?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Panel({ title, action, children }: PanelProps) {
  return (
    <Paper
      component="section"
      aria-label={title}
      withBorder
      p="md"
      miw={0}
      flex="1 1 auto"
    >
      <Stack gap="sm" h="100%">
        {title && (
          <Group justify="space-between">
            <Title order={2}>{title}</Title>
            {action}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
