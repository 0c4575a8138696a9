import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage/jest';
import { Platform as Device } from 'react-native';
import { createForegroundService, createNotifier } from './notifee';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const installationStorage = createAsyncStorage('installation');
const content = {
  title: 'Title',
  body: 'Body',
  channel: { id: 'balance', name: 'Balance' },
};
const notification = { ...content, id: '1', data: { transaction_id: 'a' } };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

function setDevice(os, version) {
  jest.replaceProperty(Device, 'OS', os);
  jest.spyOn(Device, 'Version', 'get').mockReturnValue(version);
}

function setAuthorizationStatus(name) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[name],
  });
}

function flushPromises() {
  return new Promise(setImmediate);
}

beforeEach(async () => {
  setDevice('android', 34);
  notifee.getInitialNotification.mockResolvedValue(null);
  await installationStorage.clear();
});

describe('permission', () => {
  it.each([
    ['ios', '18.0', 'NOT_DETERMINED', 'undetermined'],
    ['ios', '18.0', 'DENIED', 'denied'],
    ['ios', '18.0', 'AUTHORIZED', 'granted'],
    ['android', 32, 'DENIED', 'denied'],
    ['android', 32, 'AUTHORIZED', 'undetermined'],
    ['android', 33, 'DENIED', 'undetermined'],
    ['android', 33, 'AUTHORIZED', 'granted'],
  ])(
    'on %s %s maps %s to %s before a request',
    async (os, version, status, expected) => {
      setDevice(os, version);
      setAuthorizationStatus(status);
      expect(await createNotifier(installationStorage).getPermission()).toBe(
        expected,
      );
    },
  );

  it('stays denied after a rejected request and a restart', async () => {
    setAuthorizationStatus('DENIED');
    await createNotifier(installationStorage).requestPermission();
    expect(await createNotifier(installationStorage).getPermission()).toBe(
      'denied',
    );
  });
});

describe('showNotification', () => {
  it.each([
    ['android', '&lt;b>A &amp; B'],
    ['ios', '<b>A & B'],
  ])('keeps markup as text on %s', async (os, expectedBody) => {
    setDevice(os);
    await createNotifier(installationStorage).showNotification({
      ...notification,
      body: '<b>A & B',
    });
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
      expectedBody,
    );
  });
});

describe('subscribeToPresses', () => {
  let notifier;
  let listener;

  beforeEach(() => {
    notifier = createNotifier(installationStorage);
    listener = jest.fn();
  });

  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async method => {
      notifier.subscribeToPresses(listener);
      const [emitEvent] = notifee[method].mock.lastCall;
      await emitEvent(pressEvent);
      expect(listener.mock.calls).toEqual([[notification.data]]);
    },
  );

  it('delivers a press that arrived before the subscription', async () => {
    setDevice('ios');
    const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;
    await emitEvent(pressEvent);
    notifier.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([[notification.data]]);
  });

  it('delivers a cold-start press once when Android reports it twice', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    const [emitEvent] = notifee.onBackgroundEvent.mock.lastCall;
    await emitEvent(pressEvent);
    notifier.subscribeToPresses(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[notification.data]]);
  });

  it('delivers the initial notification only to the first subscription', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    const unsubscribe = notifier.subscribeToPresses(listener);
    await flushPromises();
    unsubscribe();
    notifier.subscribeToPresses(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[notification.data]]);
  });
});

describe('foreground service', () => {
  let service;
  let runService;
  let startTask;
  let stopTask;

  beforeEach(async () => {
    stopTask = jest.fn();
    startTask = jest.fn(() => stopTask);
    service = createForegroundService();
    service.registerTask(startTask);
    [runService] = notifee.registerForegroundService.mock.lastCall;
    await service.start(content);
  });

  it('keeps the task running while the service runs', async () => {
    runService();
    await flushPromises();
    expect(startTask).toHaveBeenCalledTimes(1);
    expect(stopTask).not.toHaveBeenCalled();
  });

  it('stops the task when the service stops', async () => {
    const completion = runService();
    await service.stop();
    await completion;
    expect(stopTask).toHaveBeenCalledTimes(1);
  });

  it('stops both tasks of a quick restart', async () => {
    await service.stop();
    await service.start(content);
    runService();
    runService();
    await service.stop();
    await flushPromises();
    expect(stopTask).toHaveBeenCalledTimes(2);
  });

  it('skips the task when stopped before Android starts the service', async () => {
    await service.stop();
    await runService();
    expect(startTask).not.toHaveBeenCalled();
  });
});
