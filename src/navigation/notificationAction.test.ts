import { getNotificationAction } from './notificationAction';

test.each([
  ['seller', 'ProductList'],
  ['admin', 'Notifications'],
])('for role %s, an outage notice opens %s', (role, expectedScreen) => {
  const notice = {
    type: 'operator_unavailable',
    payload: { operator_name: 'Claro', category_id: 'airtime' },
  };
  expect(getNotificationAction(notice, role).payload.name).toBe(expectedScreen);
});
