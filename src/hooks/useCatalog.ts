import { useQuery } from '@tanstack/react-query';
import { getCatalogQuery } from '../services/queries/catalog';
import { useServices } from './useSession';

export function useCatalog() {
  return useQuery(getCatalogQuery(useServices()));
}
