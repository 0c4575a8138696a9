import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { MainParamList } from './types';

export const MainStack = createNativeStackNavigator<MainParamList>();
