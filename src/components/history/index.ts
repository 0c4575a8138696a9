export { RecentTransactions } from './RecentTransactions';
export { TransactionRow } from './TransactionRow';
