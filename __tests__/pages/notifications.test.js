import {HOUR, LIMITS} from '../../contract/limits';
import {startInRoom, startWorld} from '../../jest/app/world';
import phone from '../../jest/phone';

const shown = () => phone.notifications.displayed.map(({body}) => body);
const reminders = () =>
  [...phone.notifications.scheduled.values()].map(
    ({notification}) => notification.body,
  );

test('each notice is shown once, by socket or on return', async () => {
  const {world, app, dawn, lark, mission} = await startInRoom();
  await app.waitFor(() => expect(reminders()).toHaveLength(1));
  await lark.timer('start', mission);
  await app.waitFor(() => expect(shown()).toEqual(['Lark started reading.']));

  await world.kill();
  await lark.encourage(mission, dawn);
  const again = await world.launch();
  await again.waitFor(() =>
    expect(shown()).toEqual([
      'Lark started reading.',
      'Lark is cheering you on. Shall we read?',
    ]),
  );
  expect(phone.notifications.timesAsked).toBe(1);
});

test('a background fetch drops notices whose mission has closed', async () => {
  const {world, app, dawn, lark, mission} = await startInRoom();
  await app.waitFor(() => expect(reminders()).toHaveLength(1));
  await app.setAppState('background');
  world.network.silenceSockets();
  await lark.encourage(mission, dawn);
  world.advance(LIMITS.missionMs);
  await world.sweep();

  await app.act(() => phone.runBackgroundFetch());
  expect(shown()).toEqual([
    'The deadline passed. Mission 2 is open. Psalm 134',
  ]);
  expect(reminders()).toEqual([expect.stringMatching(/^Psalm 134 is due/)]);
});

test('with the app closed, a headless fetch reports a removal', async () => {
  const {world, app, dawn, lark, room} = await startInRoom();
  await app.waitFor(() => expect(reminders()).toHaveLength(1));
  await world.kill();
  await lark.remove(room, dawn);

  await world.newProcess();
  require('../../index');
  await phone.runHeadlessFetch();
  expect(shown()).toEqual(['You were removed from this room']);
  expect(reminders()).toEqual([]);

  await world.kill();
  const again = await world.launch();
  await again.seeText('The host removed you from “Morning”.');
});

test('tapping a notification opens its room', async () => {
  const {app, lark, mission} = await startInRoom();
  await app.waitFor(() => expect(reminders()).toHaveLength(1));
  await app.tap('tabs.settings');
  await lark.timer('start', mission);
  await app.waitFor(() => expect(shown()).toHaveLength(1));
  await app.act(() => phone.tapNotification(phone.notifications.displayed[0]));
  expect(await app.see('room.range')).toHaveTextContent('Psalm 133');
});

test('the banner shows only after a refusal, and goes once allowed', async () => {
  phone.notifications.answer = 'denied';
  const {app} = await startInRoom();
  await app.tap('home.permission.open');
  expect(phone.notifications).toMatchObject({timesAsked: 1, settingsOpened: 1});

  await app.setAppState('background');
  phone.notifications.permission = 'granted';
  await app.setAppState('active');
  await app.waitFor(() => expect(reminders()).toHaveLength(1));
  expect(app.screen.queryByTestId('home.permission')).toBeNull();
  expect(phone.notifications.timesAsked).toBe(1);
});

test('returning from the permission dialog does not ask again', async () => {
  const world = await startWorld();
  await world.newProcess();
  const {checkPermission} = require('../../data/notifications/permission');
  phone.notifications.answer = 'denied';
  const ask = jest.spyOn(
    require('@notifee/react-native').default,
    'requestPermission',
  );
  await Promise.all([checkPermission(), checkPermission()]);
  expect(ask).toHaveBeenCalledTimes(1);
});

test('without permission, a notice waits until the app is open', async () => {
  phone.notifications.answer = 'denied';
  const {world, app, dawn, lark, mission} = await startInRoom();
  await app.see('home.permission');
  await app.setAppState('background');
  await lark.encourage(mission, dawn);
  await lark.timer('start', mission);
  await app.act(() => phone.runBackgroundFetch());
  expect(app.screen.queryByTestId('toast')).toBeNull();

  world.advance(HOUR);
  await app.setAppState('active');
  expect(await app.see('toast')).toHaveTextContent(/Lark is cheering you on/);
  expect(await app.see('toast')).not.toHaveTextContent(/started reading/);
});

test('the switch in Settings stops notices and reminders', async () => {
  const {app, lark, mission} = await startInRoom();
  await app.waitFor(() => expect(reminders()).toHaveLength(1));
  await app.tap('tabs.settings', 'settings.notifications');
  await app.waitFor(() => expect(reminders()).toEqual([]));
  await lark.finish(mission);
  await app.tap('tabs.home');
  await app.seeText('Mission 1 · 1 of 2 finished');
  expect(shown()).toEqual([]);
});

test('the reminder stands until the server has accepted Complete', async () => {
  const {world, app, mission} = await startInRoom();
  const deadline = Date.parse(mission.deadlineAt);
  const firesAt = () =>
    [...phone.notifications.scheduled.values()][0].trigger.timestamp;
  await app.waitFor(() =>
    expect(reminders()).toEqual([expect.stringMatching(/is due/)]),
  );
  expect(firesAt()).toBeLessThan(deadline - 4 * HOUR);

  world.network.cut();
  await app.tap('home.room', 'room.read', 'reader.start', 'reader.complete');
  await app.waitFor(() => expect(reminders()[0]).toMatch(/^Not sent yet/));

  world.network.fault = null;
  await app.setAppState('background');
  await app.act(() => phone.runBackgroundFetch());
  expect(reminders()).toEqual([
    expect.stringMatching(/^A new mission is open/),
  ]);
  expect(firesAt()).toBeGreaterThan(deadline);
});
