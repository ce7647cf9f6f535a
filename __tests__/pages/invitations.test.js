import {appLink} from '../../contract/invitation';
import {startInRoom, startWorld} from '../../jest/app/world';
import phone from '../../jest/phone';

async function worldWithRoom() {
  const world = await startWorld();
  const host = await world.person('Dawn');
  return {world, host, room: await host.createRoom()};
}

test('a link on first launch needs one nickname and one tap', async () => {
  const {world, room} = await worldWithRoom();
  phone.launchUrl = appLink(room.code);
  const app = await world.launch();
  await app.see('welcome.invitation');
  await app.type('welcome.nickname', 'Lark');
  await app.tap('welcome.submit');
  expect(await app.seeText('Lark · You')).toBeOnTheScreen();
});

test('a link from a cold start waits for Join', async () => {
  const {world, host, room} = await worldWithRoom();
  await world.installFor(await world.person('Lark'));
  phone.launchUrl = appLink(room.code);
  const app = await world.launch();
  expect(await app.see('join.code')).toHaveDisplayValue(room.code);
  expect((await host.view(room)).members).toHaveLength(1);
  await app.tap('join.submit');
  await app.seeText('Lark · You');
});

test('a link while the app is open leads to Join, or to a room one is in', async () => {
  const {app, lark, room} = await startInRoom();
  const other = await lark.createRoom();
  await app.tap('tabs.settings');
  await app.act(() => phone.openUrl(appLink(other.code)));
  expect(await app.see('join.code')).toHaveDisplayValue(other.code);
  await app.act(() => phone.openUrl(appLink(room.code)));
  expect(await app.see('room.range')).toHaveTextContent('Psalm 133');
});

test('the clipboard is read only on Paste, and a refusal is spoken', async () => {
  const {app} = await startInRoom();
  const read = jest.spyOn(
    require('@react-native-clipboard/clipboard'),
    'getString',
  );
  phone.clipboard = '2027 청년부 042917';
  await app.tap('home.join');
  expect(await app.see('join.code')).toHaveProp('keyboardType', 'number-pad');
  expect(read).not.toHaveBeenCalled();

  await app.tap('join.paste');
  expect(await app.see('join.code')).toHaveDisplayValue('042917');
  await app.tap('join.submit');
  await app.see('join.failure');
  expect(
    require('react-native').AccessibilityInfo.announceForAccessibility,
  ).toHaveBeenCalledWith(
    'Code not found. Check the digits, or ask for the code again.',
  );
});

test('a new room opens the share sheet, and dismissing it is no error', async () => {
  const {app} = await startInRoom();
  phone.dismissesShareSheet = true;
  await app.tap('home.create');
  await app.type('create.name', 'Evening');
  await app.tap('create.submit');
  await app.act(async () => app.fireEvent(await app.see('invite'), 'show'));
  const code = (await app.see('invite.code')).props.children.replace(' ', '');
  expect(phone.shared).toEqual([
    expect.stringMatching(
      new RegExp(`Evening.*\\n.*${code}\\n.*/join/${code}$`),
    ),
  ]);
  await app.tap('invite.share');
  expect(phone.shared).toHaveLength(2);
  expect(app.screen.queryByTestId('invite.failure')).toBeNull();
});

test('a retry of Create after a lost answer makes one room', async () => {
  const {world, app, dawn} = await startInRoom();
  await app.tap('home.create');
  await app.type('create.name', 'Evening');
  world.network.fault = 'answerLost';
  await app.tap('create.submit');
  await app.see('create.failure');
  world.network.fault = null;
  await app.tap('create.submit');
  await app.see('invite');
  const {rooms} = await dawn.must('GET /rooms');
  expect(rooms.filter(({name}) => name === 'Evening')).toHaveLength(1);
});
