import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { MainStack } from '../MainStack';

export type ProfileParamList = {
  Profile: undefined;
};

export const profileRoutes = (
  <MainStack.Group>
    <MainStack.Screen name="Profile" component={ProfileScreen} />
  </MainStack.Group>
);
