/** Leads from a detail page back to its section. */
import { Anchor, Group } from '@mantine/core';
import { ChevronLeft } from 'lucide-react';
import { Link } from 'react-router';

interface BackLinkProps {
  to: string;
  label: string;
}

export function BackLink({ to, label }: BackLinkProps) {
  return (
    <Anchor component={Link} to={to} w="fit-content">
      <Group component="span" gap={2}>
        <ChevronLeft size={18} />
        {label}
      </Group>
    </Anchor>
  );
}
