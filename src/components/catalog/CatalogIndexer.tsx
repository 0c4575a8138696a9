/** Groups the catalog and prepares its search text in short tasks, before a tap needs them. Renders nothing. */

import { useEffect } from 'react';
import { useCatalog } from '../../hooks';
import {
  getProductSearchText,
  groupProductsByOperator,
} from '../../utils/productSearch';

/** Lets the screen on display render first. */
const START_DELAY_MS = 250;
const BATCH_SIZE = 250;

export function CatalogIndexer() {
  const products = useCatalog().data?.products;

  useEffect(() => {
    let timer = setTimeout(() => {
      groupProductsByOperator(products ?? []);
      scheduleBatch(0);
    }, START_DELAY_MS);

    function scheduleBatch(startIndex: number): void {
      const batch = products?.slice(startIndex, startIndex + BATCH_SIZE) ?? [];
      if (batch.length > 0) {
        timer = setTimeout(() => {
          batch.forEach(product => getProductSearchText(product));
          scheduleBatch(startIndex + BATCH_SIZE);
        }, 0);
      }
    }

    return () => clearTimeout(timer);
  }, [products]);

  return null;
}
