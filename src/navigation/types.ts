import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BusinessFilterName } from '../components/businesses';
import type { RequestView } from '../services/queries/balanceRequests';
import type { HistoryParamList } from './routes/historyRoutes';
import type { NetworkParamList } from './routes/networkRoutes';
import type { NotificationParamList } from './routes/notificationRoutes';
import type { ProfileParamList } from './routes/profileRoutes';
import type { SaleParamList } from './routes/saleRoutes';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  ForgotPassword: { email: string };
  Activation: { email: string };
};

export type TabParamList = {
  Home: undefined;
  History: undefined;
  Sell: undefined;
  Requests: { view: RequestView } | undefined;
  Businesses: { filterName: BusinessFilterName } | undefined;
  Profile: undefined;
};

type TabsParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined };

// prettier-ignore
export type MainParamList =
  & HistoryParamList
  & NetworkParamList
  & NotificationParamList
  & ProfileParamList
  & SaleParamList
  & TabsParamList;

export type AuthScreenProps<Name extends keyof AuthParamList> =
  NativeStackScreenProps<AuthParamList, Name>;

export type MainScreenProps<Name extends keyof MainParamList> =
  NativeStackScreenProps<MainParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainParamList {}
  }
}
