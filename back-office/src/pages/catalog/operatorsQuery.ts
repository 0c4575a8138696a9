import { queryOptions } from '@tanstack/react-query';
import { services } from '../../api';

export const operatorsQuery = queryOptions({
  queryKey: ['operators'],
  queryFn: () => services.products.listOperators(),
});
