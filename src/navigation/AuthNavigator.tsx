/** The signed-out screens. They have their own query client, discarded at sign-in. */

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivationScreen } from '../screens/auth/ActivationScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { createQueryClient } from '../services/session/queryClient';
import type { AuthParamList } from './types';

const AuthStack = createNativeStackNavigator<AuthParamList>();

export function AuthNavigator() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="SignIn" component={SignInScreen} />
        <AuthStack.Screen name="Activation" component={ActivationScreen} />
        <AuthStack.Screen
          name="ForgotPassword"
          component={ForgotPasswordScreen}
        />
        <AuthStack.Screen name="SignInCode" component={SignInCodeScreen} />
      </AuthStack.Navigator>
    </QueryClientProvider>
  );
}
