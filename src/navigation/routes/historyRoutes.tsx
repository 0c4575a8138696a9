import { BusinessHistoryScreen } from '../../screens/history/BusinessHistoryScreen';
import { TransactionDetailScreen } from '../../screens/history/TransactionDetailScreen';
import { MainStack } from '../MainStack';

export type HistoryParamList = {
  TransactionDetail: { transactionId: string };
  BusinessHistory: { businessId: string; businessName: string };
};

export const historyRoutes = (
  <MainStack.Group>
    <MainStack.Screen
      name="TransactionDetail"
      component={TransactionDetailScreen}
      getId={({ params }) => params.transactionId}
    />
    <MainStack.Screen
      name="BusinessHistory"
      component={BusinessHistoryScreen}
    />
  </MainStack.Group>
);
