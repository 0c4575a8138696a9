/** One headline figure, with its label above and a detail below. */
import { Paper, Text } from '@mantine/core';
import type { Tone } from '../theme/colors';
import classes from './components.module.css';

interface StatCardProps {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
}

export function StatCard({ label, value, detail, tone }: StatCardProps) {
  return (
    <Paper
      role="group"
      aria-label={label}
      withBorder
      p="md"
      className={classes.statCard}
    >
      <Text size="xs" c="dimmed">
        {label}
      </Text>
      <Text c={tone} className={classes.statValue}>
        {value}
      </Text>
      <Text size="xs" c="dimmed">
        {detail}
      </Text>
    </Paper>
  );
}
