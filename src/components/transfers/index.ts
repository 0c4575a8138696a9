export { BalanceChangeRows } from './BalanceChangeRows';
export { TransferForm } from './TransferForm';
export { TransferNotices } from './TransferNotices';
