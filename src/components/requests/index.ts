export {
  ApprovalSheet,
  CancellationSheet,
  RejectionSheet,
} from './DecisionSheets';
export { RequestActions, type RequestAction } from './RequestActions';
export { RequestCard } from './RequestCard';
