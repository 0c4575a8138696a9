import { BusinessDetailScreen } from '../../screens/businesses/BusinessDetailScreen';
import { ChildBusinessesScreen } from '../../screens/businesses/ChildBusinessesScreen';
import { EditBusinessScreen } from '../../screens/businesses/EditBusinessScreen';
import { NewBusinessScreen } from '../../screens/businesses/NewBusinessScreen';
import { TransferScreen } from '../../screens/businesses/TransferScreen';
import { BalanceRequestFormScreen } from '../../screens/requests/BalanceRequestFormScreen';
import type { TransferDirection } from '../../services/network/transferTracker';
import { MainStack } from '../MainStack';

type ParentParams = { parent: { id: string; name: string } };

export type NetworkParamList = {
  BalanceRequestForm: undefined;
  BusinessDetail: { businessId: string };
  ChildBusinesses: ParentParams;
  EditBusiness: { businessId: string };
  NewBusiness: ParentParams;
  Transfer: {
    businessId: string;
    parentId: string;
    direction: TransferDirection;
  };
};

export const networkRoutes = (
  <MainStack.Group>
    <MainStack.Screen
      name="BalanceRequestForm"
      component={BalanceRequestFormScreen}
    />
    <MainStack.Screen name="BusinessDetail" component={BusinessDetailScreen} />
    <MainStack.Screen
      name="ChildBusinesses"
      component={ChildBusinessesScreen}
    />
    <MainStack.Screen name="EditBusiness" component={EditBusinessScreen} />
    <MainStack.Screen name="NewBusiness" component={NewBusinessScreen} />
    <MainStack.Screen name="Transfer" component={TransferScreen} />
  </MainStack.Group>
);
