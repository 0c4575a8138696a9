import { createNavigationContainerRef } from '@react-navigation/native';
import type { MainParamList } from './types';

/** Navigates from outside a screen, such as a notification's press handler. */
export const navigationRef = createNavigationContainerRef<MainParamList>();
