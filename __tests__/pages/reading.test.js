import {setTimeout as sleep} from 'node:timers/promises';
import {HOUR, LIMITS, MINUTE} from '../../contract/limits';
import {startInRoom} from '../../jest/app/world';
import phone from '../../jest/phone';

test('the screen stays awake while the timer runs; the background pauses', async () => {
  const {world, app, dawn} = await startInRoom();
  await app.tap('home.room', 'room.read', 'reader.start');
  await app.see('reader.pause');
  expect(phone.isScreenKeptAwake).toBe(true);

  world.advance(2 * MINUTE);
  await app.setAppState('background');
  await app.see('reader.resume');
  expect(phone.isScreenKeptAwake).toBe(false);
  world.advance(HOUR);
  await app.waitFor(async () =>
    expect(Math.floor((await dawn.stats()).totalSeconds / 60)).toBe(2),
  );
});

test('after a kill, the missing Pause is sent for the last moment seen', async () => {
  const {world, app, dawn} = await startInRoom();
  await app.tap('home.room', 'room.read', 'reader.start');
  await app.see('reader.pause');
  world.advance(10 * MINUTE);
  const seenAt = () =>
    JSON.parse(phone.storage.get('timerQueue')).state.running.seenAt;
  await app.waitFor(() => expect(Date.now() - seenAt()).toBeLessThan(MINUTE));
  await world.kill();

  world.advance(3 * HOUR);
  const again = await world.launch();
  await again.waitFor(async () =>
    expect(Math.floor((await dawn.stats()).totalSeconds / 60)).toBe(10),
  );
});

test('a third miss in the middle of reading costs neither time nor chapters', async () => {
  const {world, app, dawn, lark, room} = await startInRoom({firstPsalm: 131});
  async function larkReads() {
    await lark.finish((await lark.view(room)).currentMission);
  }
  for (let miss = 1; miss < LIMITS.misses; miss += 1) {
    await larkReads();
    world.advance(LIMITS.missionMs);
    await world.sweep();
  }
  await larkReads();
  world.advance(LIMITS.missionMs - MINUTE);
  await app.seeText('Psalm 133');
  await app.tap('home.room', 'room.read', 'reader.start');
  await app.waitFor(() =>
    expect(app.screen.getByTestId('reader.hint')).toHaveTextContent(
      /Tap Complete/,
    ),
  );
  world.advance(5 * MINUTE);
  await world.sweep();

  await app.seeText('You were removed from this room');
  await app.tap('announcement.ok');
  await app.see('reader.pause');
  await app.tap('reader.complete');
  await app.seeText('Psalm 133 was completed after its mission closed');
  const {totalSeconds, readChapters} = await dawn.stats();
  expect(Math.floor(totalSeconds / 60)).toBe(5);
  expect(readChapters).toEqual([{book: 19, chapter: 133}]);
});

test('a question waits for the popup that is up, as iOS shows only one', async () => {
  const {app, room} = await startInRoom();
  await app.tap('home.room', 'room.read', 'reader.start');
  await app.seeText('Tap Complete when you are done');
  await app.tap('reader.look');
  await app.act(() =>
    phone.tapNotification({id: 'notice', data: {roomId: room.id}}),
  );
  expect(
    app.screen.queryByTestId('reader.askComplete', {
      includeHiddenElements: true,
    }),
  ).toBeNull();
  await app.tap('look.close', 'reader.askComplete.confirm');
  await app.seeText('You finished. Waiting for Lark.');
});

test('an event that cannot be stored changes nothing, and says so', async () => {
  const {app} = await startInRoom();
  await app.tap('home.room', 'room.read');
  phone.storageError = new Error('Disk full');
  await app.tap('reader.start');
  await app.see('reader.failure');
  expect(app.screen.queryByTestId('reader.pause')).toBeNull();
  phone.storageError = null;
  await app.tap('reader.start', 'reader.pause');
});

test('coming back shows a mission that opened while the socket was dead', async () => {
  const {world, app, dawn, lark, mission} = await startInRoom();
  await app.tap('home.room');
  await app.setAppState('background');
  world.network.silenceSockets();
  await dawn.finish(mission);
  await lark.finish(mission);

  await app.setAppState('active');
  await app.seeText('Everyone finished. Mission 2 is open.');
  expect(await app.see('room.range')).toHaveTextContent('Psalm 134');
});

test('the network’s return sends the queue at once', async () => {
  const {world, app, dawn} = await startInRoom();
  world.network.cut();
  await app.act(() => phone.setNetwork('none'));
  await app.tap('home.room', 'room.read', 'reader.start', 'reader.complete');
  await app.see('room.willSync');
  world.network.fault = null;
  await app.act(() => phone.setNetwork('wifi'));
  await app.seeText('You finished. Waiting for Lark.');
  expect((await dawn.stats()).completedMissions).toBe(1);
});

test('a tick re-renders only its own text', async () => {
  const {app} = await startInRoom();
  const everyElement = () =>
    app.screen.UNSAFE_root.findAll(({type}) => typeof type === 'string');

  // An element that renders again is given a new props object. An answer from
  // the server may fall within a try, but a tick falls within every one.
  const expectTicksToRender = (testIds) =>
    app.waitFor(
      async () => {
        const before = new Map(everyElement().map((it) => [it, it.props]));
        await sleep(1100);
        const rendered = everyElement().filter(
          (it) => before.get(it) !== it.props,
        );
        expect(rendered.map(({props}) => props.testID)).toEqual(testIds);
      },
      {timeout: 30000},
    );

  await app.tap('home.room');
  await expectTicksToRender(['home.room.left', 'room.left']);
  await app.tap('room.read', 'reader.start');
  await expectTicksToRender(['home.room.left', 'room.left', 'reader.elapsed']);
});

test('no text is parsed at start-up, and a mission parses only its books', async () => {
  const loaded = new Set();
  jest.doMock('../../assets/bible', () =>
    jest.requireActual('../../assets/bible').map((load, index) => () => {
      loaded.add(index + 1);
      return load();
    }),
  );
  const {app} = await startInRoom();
  jest.dontMock('../../assets/bible');
  expect(loaded).toEqual(new Set());
  await app.tap('home.room', 'room.read');
  await app.seeText('Words of Psalms 133:3');
  expect(loaded).toEqual(new Set([19]));
});

test('without the text, the Reader names the command that installs it', async () => {
  const {app} = await startInRoom();
  require('../../assets/bible').length = 0;
  await app.tap('home.room', 'room.read');
  expect(await app.see('reader.noText')).toHaveTextContent(/npm run setup/);
});
