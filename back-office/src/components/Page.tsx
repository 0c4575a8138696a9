/** A page's header, with its title and actions, above its content. */
import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import classes from './components.module.css';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  badges?: ReactNode;
  breadcrumbs?: ReactNode;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({
  title,
  subtitle,
  badges,
  breadcrumbs,
  actions,
  children,
}: PageProps) {
  useDocumentTitle(`${title} · Ramal`);
  return (
    <Stack>
      {breadcrumbs}
      <Group component="header" justify="space-between">
        <Stack gap={2} flex="1 1 16rem" miw={0}>
          <Group gap="xs">
            <Title className={classes.wrappingText}>{title}</Title>
            {badges}
          </Group>
          {subtitle && (
            <Text size="xs" c="dimmed" className={classes.subtitle}>
              {subtitle}
            </Text>
          )}
        </Stack>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
