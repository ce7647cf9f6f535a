import {Platform} from 'react-native';
import phone from '../../jest/phone';

const HOUR = 3_600_000;
const notice = {
  id: 'n1',
  title: 'Dawn group',
  body: 'Lark is reading',
  roomId: 'room-1',
};
const tapped = {id: 'n1', data: {roomId: 'room-1'}};

const settle = () => new Promise(setImmediate);
const register = () => PushService.register({channelName: 'Rooms'});

let PushService;
beforeEach(() => {
  jest.resetModules();
  PushService = require('../../logic/notifications/PushService').default;
});

describe('permission', () => {
  test.each([
    ['granted', true],
    ['denied', false],
  ])('registering asks, and says that it was %s', async (answer, allowed) => {
    phone.notifications.answer = answer;
    expect(await register()).toBe(allowed);
    expect(await PushService.isAllowed()).toBe(allowed);
    expect(phone.notifications.timesAsked).toBe(1);
  });

  test('checking does not ask', async () => {
    expect(await PushService.isAllowed()).toBe(false);
    expect(phone.notifications.timesAsked).toBe(0);
  });

  test('on Android, a blocked channel is a refusal', async () => {
    await register();
    const {channels, blockedChannels} = phone.notifications;
    channels.forEach(({id}) => blockedChannels.add(id));
    expect(await PushService.isAllowed()).toBe(Platform.OS !== 'android');
  });

  test('the system’s settings can be opened', async () => {
    await PushService.openSystemSettings();
    expect(phone.notifications.settingsOpened).toBe(1);
  });
});

describe('showing', () => {
  beforeEach(register);

  test('a notification appears with its room', async () => {
    await PushService.show(notice);
    expect(phone.notifications.displayed).toMatchObject([
      {...tapped, title: 'Dawn group', body: 'Lark is reading'},
    ]);
  });

  test('one about no room appears too', async () => {
    await PushService.show({...notice, roomId: undefined});
    expect(phone.notifications.displayed).toHaveLength(1);
  });

  test('scheduling an id again moves it, with an inexact alarm', async () => {
    const at = Date.now() + 2 * HOUR;
    await PushService.schedule({...notice, at: at - HOUR});
    await PushService.schedule({...notice, at});
    expect(await PushService.scheduledIds()).toEqual(['n1']);
    expect(phone.notifications.scheduled.get('n1').trigger).toMatchObject({
      timestamp: at,
      alarmManager: {
        type: require('@notifee/react-native').AlarmType
          .SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  });

  test('one or all can be cancelled', async () => {
    const at = Date.now() + HOUR;
    await PushService.schedule({...notice, at});
    await PushService.schedule({...notice, id: 'n2', at});
    await PushService.cancel('n1');
    expect(await PushService.scheduledIds()).toEqual(['n2']);
    await PushService.cancelAll();
    expect(await PushService.scheduledIds()).toEqual([]);
  });
});

test('delivery waits for the receivers that are still subscribed', async () => {
  const received = [];
  PushService.onReceive((item) => settle().then(() => received.push(item)));
  const stop = PushService.onReceive(() => received.push('unsubscribed'));
  stop();
  await PushService.deliver(notice);
  expect(received).toEqual([notice]);
});

describe('a tap opens its room', () => {
  const open = jest.fn();
  beforeEach(() => open.mockClear());

  test.each(['active', 'background'])('while the app is %s', async (state) => {
    PushService.onOpen(open);
    await phone.setAppState(state);
    await phone.tapNotification(tapped);
    expect(open.mock.calls).toEqual([['room-1']]);
  });

  test('when it came before anyone listened', async () => {
    PushService.listenInBackground();
    await phone.setAppState('background');
    await phone.tapNotification(tapped);
    PushService.onOpen(open);
    expect(open.mock.calls).toEqual([['room-1']]);
  });

  test('once, when it launches the app and is also sent as an event', async () => {
    phone.launchNotification = tapped;
    const stop = PushService.onOpen(open);
    await settle();
    expect(open.mock.calls).toEqual([['room-1']]);

    await phone.tapNotification(tapped);
    stop();
    PushService.onOpen(open);
    await settle();
    expect(open).toHaveBeenCalledTimes(1);
  });

  test('again, when a later reminder has the same id', async () => {
    PushService.onOpen(open);
    await phone.tapNotification(tapped);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + HOUR);
    await phone.tapNotification(tapped);
    Date.now.mockRestore();
    expect(open).toHaveBeenCalledTimes(2);
  });

  test('unless it names none', async () => {
    PushService.onOpen(open);
    await phone.tapNotification({id: 'n1', data: {}});
    expect(open).not.toHaveBeenCalled();
  });
});
