import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativeNotifications } from './native-notifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  TriggerType: { TIMESTAMP: 0 },
  default: {
    cancelAllNotifications: jest.fn(),
    cancelNotification: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const mockNotifee = jest.mocked(notifee);
const recordError = jest.fn();
const link = 'siteattest://tasks/1';
const notification = {
  id: 'task-1',
  title: 'Work rejected',
  body: 'Bin is full',
  link,
  channelName: 'Updates',
};
const pressDetail = {
  notification: { id: notification.id, data: { link } },
  pressAction: { id: 'default' },
};

function createNotifications() {
  return createNativeNotifications({ recordError });
}

async function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
) {
  await mockNotifee[source].mock.lastCall?.[0]({ type, detail: pressDetail });
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('showNotification', () => {
  it('waits for the channel before displaying', async () => {
    mockNotifee.createChannel.mockReturnValue(new Promise(() => {}));

    void createNotifications().showNotification(notification);
    await flushPromises();

    expect(mockNotifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'default', name: 'Updates' }),
    );
    expect(mockNotifee.displayNotification).not.toHaveBeenCalled();
  });

  it('sets the link and the fields that Android requires', async () => {
    await createNotifications().showNotification(notification);

    expect(mockNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
      id: 'task-1',
      data: { link },
      android: {
        channelId: 'default',
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  });

  it.each([
    ['android', '&lt;b&gt; &amp; mop'],
    ['ios', '<b> & mop'],
  ] as const)('keeps markup as text on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const text = '<b> & mop';

    await createNotifications().showNotification({
      ...notification,
      title: text,
      body: text,
    });

    expect(mockNotifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
      title: expected,
      body: expected,
    });
  });

  it('records a library error and resolves', async () => {
    const error = new Error('Invalid notification');
    mockNotifee.displayNotification.mockImplementation(() => {
      throw error;
    });

    await createNotifications().showNotification(notification);

    expect(recordError).toHaveBeenCalledWith(error);
  });
});

describe('scheduling', () => {
  it('uses a timestamp trigger without an exact alarm', async () => {
    const atMs = Date.now() + 60_000;

    await createNotifications().scheduleNotification(notification, atMs);

    expect(mockNotifee.createTriggerNotification.mock.lastCall?.[1]).toEqual({
      type: 0,
      timestamp: atMs,
    });
  });

  it('skips a past timestamp', async () => {
    await createNotifications().scheduleNotification(notification, 1);

    expect(mockNotifee.createTriggerNotification).not.toHaveBeenCalled();
  });

  it('cancels one notification by id', async () => {
    await createNotifications().cancelNotification('task-1');

    expect(mockNotifee.cancelNotification).toHaveBeenCalledWith('task-1');
  });

  it('cancels all notifications', async () => {
    await createNotifications().cancelAllNotifications();

    expect(mockNotifee.cancelAllNotifications).toHaveBeenCalledWith();
  });
});

describe('onPress', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'delivers a press from %s',
    async source => {
      createNotifications().onPress(listener);

      await emitEvent(source);

      expect(listener.mock.calls).toEqual([[link]]);
    },
  );

  it('ignores a dismissal', async () => {
    createNotifications().onPress(listener);

    await emitEvent('onForegroundEvent', EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });

  it('delivers the press that launched the app', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue(pressDetail);

    createNotifications().onPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[link]]);
  });

  it('delivers a launching press once when both sources report it', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue(pressDetail);
    createNotifications().onPress(listener);
    await flushPromises();

    await emitEvent('onForegroundEvent');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('delivers a launching press once to a late subscriber', async () => {
    mockNotifee.getInitialNotification.mockResolvedValue(pressDetail);
    const notifications = createNotifications();
    await emitEvent('onBackgroundEvent');
    const clock = jest.spyOn(Date, 'now');
    clock.mockReturnValue(new Date().getTime() + 60_000);

    notifications.onPress(listener);
    await flushPromises();
    clock.mockRestore();

    expect(listener.mock.calls).toEqual([[link]]);
  });

  it('delivers a press that preceded the subscription', async () => {
    const notifications = createNotifications();
    await emitEvent('onBackgroundEvent');

    notifications.onPress(listener);

    expect(listener.mock.calls).toEqual([[link]]);
  });

  it('delivers nothing after unsubscribe', async () => {
    const unsubscribe = createNotifications().onPress(listener);

    unsubscribe();
    await emitEvent('onForegroundEvent');

    expect(listener).not.toHaveBeenCalled();
  });
});
