import {startWorld} from '../../jest/app/world';

async function openRoom() {
  const world = await startWorld();
  const [dawn, lark] = [await world.person('Dawn'), await world.person('Lark')];
  const room = await dawn.createRoom();
  await world.installFor(dawn);
  await require('../../data/account/session').openSession();
  const app = {
    ...require('../../data/rooms/store'),
    ...require('../../data/rooms/events'),
    ...require('../../data/rooms/refresh'),
  };
  await app.refreshRooms();
  const states = () => app.roomById(room.id).members.map(({state}) => state);
  return {world, app, dawn, lark, room, states, heard: await dawn.listen()};
}

test('events in order are applied without asking the server', async () => {
  const {world, app, lark, room, states, heard} = await openRoom();
  await lark.join(room);
  await lark.finish(room.currentMission);
  world.network.cut();
  const events = (await heard.heardSoFar()).filter((event) => event.version);
  for (const event of [...events, ...events]) await app.applyRoomEvent(event);
  expect(states()).toEqual(['notStarted', 'finished']);
});

test('a gap in versions fetches the room, and so does a heartbeat', async () => {
  const {app, dawn, lark, room, states, heard} = await openRoom();
  await lark.join(room);
  await lark.timer('start', room.currentMission);
  await app.applyRoomEvent(await heard.hear('state_changed'));
  expect(states()).toEqual(['notStarted', 'reading']);

  await lark.timer('pause', room.currentMission);
  await app.checkVersions({[room.id]: (await dawn.view(room)).version});
  expect(states()).toEqual(['notStarted', 'paused']);
});

test('a slow answer neither replaces a newer room nor revives a dropped one', async () => {
  const {app, lark, room, states} = await openRoom();
  const keepSlowAnswer = app.expectRooms();
  await lark.join(room);
  await app.refreshRoom(room.id);
  keepSlowAnswer(room);
  expect(states()).toHaveLength(2);

  app.dropRoom(room.id);
  keepSlowAnswer(room);
  expect(app.roomById(room.id)).toBeUndefined();
});
