/** A business's name, linked to its page. */
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

export function BusinessLink({
  id,
  name,
}: {
  id: string;
  name: string | null;
}) {
  return (
    <Anchor component={Link} to={`/distributors/${id}`} c="inherit">
      {name}
    </Anchor>
  );
}
