import {startInRoom, startWorld} from '../../jest/app/world';
import phone from '../../jest/phone';

const storedToken = () => [...phone.keychain.values()][0]?.password;
const countUsers = async ({db}) =>
  (await db.selectFrom('users').select('id').execute()).length;

test('the token goes into the keychain and nowhere else', async () => {
  const app = await (await startWorld()).launch();
  await app.type('welcome.nickname', ' Dawn ');
  await app.tap('welcome.submit');
  await app.seeText('Create a room or join one with a code.');
  expect(storedToken()).toHaveLength(43);
  expect([...phone.storage.values()].join()).not.toContain(storedToken());
});

test('a reinstall that finds its token is the same person, theme and all', async () => {
  const {world, app, dawn} = await startInRoom();
  await app.tap('tabs.settings', 'settings.theme.13');
  await app.waitFor(async () =>
    expect((await dawn.must('GET /me')).user.themeId).toBe(12),
  );
  await world.kill();
  phone.storage.clear();

  const again = await world.launch();
  expect(await again.see('home')).toHaveStyle({backgroundColor: '#0d1730'});
  await again.seeText('Psalm 133');
});

test('a keychain that throws is not an empty one', async () => {
  const {world} = await startInRoom();
  await world.kill();
  phone.keychainError = new Error('Could not decrypt');

  const app = await world.launch();
  await app.seeText('The phone’s secure storage did not answer');
  await app.see('blocked.startOver');
  phone.keychainError = null;
  await app.tap('blocked.retry');
  await app.see('home.room');
  expect(await countUsers(world)).toBe(2);
});

test('a restored backup without its token is not a first launch', async () => {
  const {world} = await startInRoom();
  await world.kill();
  phone.keychain.clear();
  const app = await world.launch();
  expect(await app.seeText('Session expired')).toBeOnTheScreen();
});

test('an expired session is replaced only after a confirmation', async () => {
  const {app, dawn} = await startInRoom();
  await dawn.must('DELETE /me');
  await app.seeText('Session expired');
  await app.tap('blocked.retry');
  await app.seeText('Session expired');
  await app.tap('blocked.startOver', 'startOver.cancel');
  expect(storedToken()).toBe(dawn.token);

  await app.tap('blocked.startOver', 'startOver.confirm');
  await app.see('welcome');
  expect(storedToken()).toBeUndefined();
});

test('Delete my data empties the phone, even when its answer is lost', async () => {
  const {world, app} = await startInRoom();
  await app.waitFor(() => expect(phone.notifications.scheduled.size).toBe(1));
  await app.tap('tabs.settings', 'settings.delete');
  world.network.fault = 'answerLost';
  await app.tap('deleteData.confirm');
  await app.see('deleteData.failure');

  world.network.fault = null;
  await app.tap('deleteData.confirm');
  await app.see('welcome');
  expect([...phone.storage.keys()]).toEqual([]);
  expect(phone.keychain.size).toBe(0);
  expect(phone.notifications.scheduled.size).toBe(0);
  expect(await countUsers(world)).toBe(1);
});

test('the language follows the phone', async () => {
  phone.language = 'ko';
  const {app} = await startInRoom();
  expect(await app.seeText('시편 133편')).toBeOnTheScreen();
});

test('a crash shows a way back', async () => {
  const {app} = await startInRoom();
  const silence = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {useStats} = require('../../data/account/stats');
  await app.tap('tabs.progress');
  await app.see('progress.time');
  await app.act(async () => useStats.setState({stats: {}}));
  await app.tap('crash.home');
  expect(await app.see('home.room')).toBeOnTheScreen();
  silence.mockRestore();
});
