/** A sale's reference, linked to its page. */
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';

interface SaleLinkProps {
  saleId: string;
  reference: string;
}

export function SaleLink({ saleId, reference }: SaleLinkProps) {
  return (
    <Anchor component={Link} to={`/sales/${saleId}`}>
      {reference}
    </Anchor>
  );
}
