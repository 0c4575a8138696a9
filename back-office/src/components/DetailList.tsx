/** Labels with their values, one pair to a line. */
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Tone } from '../theme/colors';
import classes from './components.module.css';

export interface Detail {
  label: string;
  /** A null or undefined value omits the line. */
  value: ReactNode;
  tone?: Tone;
  emphasized?: boolean;
}

export function DetailList({ details }: { details: Detail[] }) {
  return (
    <Stack component="dl" gap="xs" className={classes.detailList}>
      {details
        .filter(({ value }) => value !== null && value !== undefined)
        .map(({ label, value, tone, emphasized }) => (
          <Group
            key={label}
            justify="space-between"
            align="baseline"
            wrap="nowrap"
          >
            <Text component="dt" size="sm" c="dimmed" flex="none" maw="60%">
              {label}
            </Text>
            <Text
              component="dd"
              size={emphasized ? 'xl' : 'sm'}
              fw={emphasized ? 700 : 600}
              c={tone}
            >
              {value}
            </Text>
          </Group>
        ))}
    </Stack>
  );
}
