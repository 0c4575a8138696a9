/** Says why there is nothing to show and what to do next. */
import { Stack, Text, ThemeIcon } from '@mantine/core';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/colors';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'brand',
  title,
  message,
  action,
}: EmptyStateProps) {
  return (
    <Stack align="center" justify="center" gap="sm" py="xl" flex={1}>
      <ThemeIcon color={tone} size={56} radius="lg">
        <Icon size={26} />
      </ThemeIcon>
      <Stack gap={2} maw="26rem" ta="center">
        <Text fw={600}>{title}</Text>
        {message && (
          <Text size="sm" c="dimmed">
            {message}
          </Text>
        )}
      </Stack>
      {action}
    </Stack>
  );
}
