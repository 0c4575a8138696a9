export { CatalogIndexer } from './CatalogIndexer';
export { CategoryGrid, CategoryGridSkeleton } from './CategoryGrid';
export { MostSoldProducts } from './MostSoldProducts';
export { NoMatchingProducts } from './NoMatchingProducts';
export { OperatorChips } from './OperatorChips';
export { ProductRow } from './ProductRow';
