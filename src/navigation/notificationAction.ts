import type { NotificationContent, Role } from '@ramal/core';
import { CommonActions, StackActions } from '@react-navigation/native';
import type { MainParamList, TabParamList } from './types';

function createScreenAction<Name extends keyof MainParamList>(
  name: Name,
  params: MainParamList[Name],
) {
  return CommonActions.navigate(name, params);
}

function createTabAction<Name extends keyof TabParamList>(
  screen: Name,
  params?: TabParamList[Name],
) {
  return StackActions.popTo('Tabs', { screen, params });
}

/** The navigation action that opens what a notification is about. */
export function getNotificationAction(
  { type, payload }: NotificationContent,
  role: Role,
) {
  switch (type) {
    case 'request_received':
      return createTabAction('Requests', { view: 'open' });
    case 'request_rejected':
      return createTabAction('Requests', { view: 'sent' });
    case 'low_balance':
    case 'business_suspended':
    case 'business_reactivated':
      return createTabAction('Home');
    case 'deletion_requested':
      return createScreenAction('BusinessDetail', {
        businessId: payload.business_id,
      });
    case 'operator_unavailable':
    case 'operator_available':
      // The product list starts a sale, and an admin has no wallet.
      return role === 'admin'
        ? createScreenAction('Notifications', undefined)
        : createScreenAction('ProductList', {
            categoryId: payload.category_id,
          });
    default:
      return createScreenAction('TransactionDetail', {
        transactionId: payload.transaction_id,
      });
  }
}
