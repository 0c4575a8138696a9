export { AmountInput } from './AmountInput';
export { BackLink } from './BackLink';
export { BusinessLink } from './BusinessLink';
export { BusinessFilter, BusinessSelect } from './BusinessSelect';
export { CellText, DataTable, DateTimeCell, type Column } from './DataTable';
export { DetailList, type Detail } from './DetailList';
export { DigitsInput } from './DigitsInput';
export { DownloadButton } from './DownloadButton';
export { EmptyState } from './EmptyState';
export {
  DayRangeFilter,
  FilterBar,
  SearchFilter,
  SelectFilter,
} from './Filters';
export { FormDialog } from './FormDialog';
export { SplitRow, StatGrid } from './Grids';
export { MoneyDialog } from './MoneyDialog';
export { ErrorNotice, Notice } from './Notice';
export { Page } from './Page';
export { PagedTable } from './PagedTable';
export { Panel } from './Panel';
export { QueryState } from './QueryState';
export { SalesChartPanel } from './SalesChartPanel';
export { showToast } from './showToast';
export { StatCard } from './StatCard';
