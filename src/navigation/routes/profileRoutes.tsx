import { ChangePasswordScreen } from '../../screens/profile/ChangePasswordScreen';
import { ChangePinScreen } from '../../screens/profile/ChangePinScreen';
import { PrivacyScreen } from '../../screens/profile/PrivacyScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ResetPinScreen } from '../../screens/profile/ResetPinScreen';
import { SecurityScreen } from '../../screens/profile/SecurityScreen';
import { MainStack } from '../MainStack';

export type ProfileParamList = {
  ChangePassword: undefined;
  ChangePin: undefined;
  Privacy: undefined;
  Profile: undefined;
  ResetPin: undefined;
  Security: undefined;
};

export const profileRoutes = (
  <MainStack.Group>
    <MainStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <MainStack.Screen name="ChangePin" component={ChangePinScreen} />
    <MainStack.Screen name="Privacy" component={PrivacyScreen} />
    <MainStack.Screen name="Profile" component={ProfileScreen} />
    <MainStack.Screen name="ResetPin" component={ResetPinScreen} />
    <MainStack.Screen name="Security" component={SecurityScreen} />
  </MainStack.Group>
);
