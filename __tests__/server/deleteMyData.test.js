const fs = require('node:fs');
const path = require('node:path');
const {LIMITS} = require('../../contract/limits');
const {times} = require('../../jest/server/client');
const {dumpTables} = require('../../jest/server/everyRoute');
const {
  outcome,
  startWorld,
  tally,
  emptyStorage,
} = require('../../jest/server/world');

/** Someone with a row in every table that can name a user, and a room of their own. */
async function liveFully(world, shared, mark) {
  const {room, people} = shared;
  const user = await world.signUp(`${mark}-nick`);
  const own = await user.createRoom({name: `${mark}-room`});
  const {currentMission: mission} = await user.join(room, `${mark}-alias`);
  await user.tryCode('000000');
  await people[0].encourage(mission, user);
  await user.encourage(mission, people[1]);
  await user.finish(mission);
  const {id} = await user.meditate(mission, {body: `${mark}-first draft`});
  await user.must(`PATCH /meditations/${id}`, {body: `${mark}-`.repeat(200)});
  return {user, traces: [user.id, own.id, `${mark}-`]};
}

const tablesHolding = (dump, traces) =>
  Object.keys(dump).filter((table) =>
    traces.some((trace) => JSON.stringify(dump[table]).includes(trace)),
  );

test('no row about the user is left in any table', async () => {
  const world = await startWorld();
  const [shared, left, removed] = await times(3, () => world.gather(2));
  const {user, traces} = await liveFully(world, shared, 'Erased');
  for (const {room, mission} of [left, removed]) {
    await user.join(room);
    await user.meditate(mission);
  }
  await user.leave(left.room);
  await removed.people[0].remove(removed.room, user);
  const before = await dumpTables(world.db);
  // A new table has to get a row here, or be named as impersonal.
  expect([...tablesHolding(before, traces), 'counters'].sort()).toEqual(
    Object.keys(before).sort(),
  );

  const [own, others] = [await user.listen(), await left.people[0].listen()];
  expect(outcome(await user.call('DELETE /me'))).toBe('204');
  expect(tablesHolding(await dumpTables(world.db), traces)).toEqual([]);
  expect(await own.closed).toBe(4401);
  expect(await others.heardSoFar()).toMatchObject([
    {type: 'meditation_changed'},
  ]);
  expect(outcome(await user.call('DELETE /me'))).toBe('401 SESSION_EXPIRED');
  expect((await shared.people[0].view(shared.room)).members).toHaveLength(2);
});

test("nothing of them is left in the bytes of SQLite's files", async () => {
  const storage = await emptyStorage(null);
  const world = await startWorld({storage});
  const folder = storage.env.DATA_DIR;
  const leftOf = (traces) => {
    const files = fs.readdirSync(folder).map((name) => path.join(folder, name));
    const bytes = Buffer.concat(files.map((file) => fs.readFileSync(file)));
    return traces.filter((trace) => bytes.includes(trace));
  };
  // Enough people for pages to split and merge, which moves rows about.
  const groups = await times(6, () => world.gather(2));
  const lives = await times(150, (index) =>
    liveFully(world, groups[index % 6], `M${index}x`),
  );
  const going = lives.filter((_, index) => index % 5 === 0);
  const traces = going.flatMap((life) => life.traces);
  expect(leftOf(traces)).toEqual(traces);
  for (const {user} of going) await user.must('DELETE /me');
  expect(leftOf(traces)).toEqual([]);
});

test('members of the same rooms can all delete at once, with deadlines due', async () => {
  const world = await startWorld();
  const {people} = await world.gather(8);
  for (const host of people.slice(0, 4)) {
    const room = await host.createRoom();
    await times(8, (index) => people[index].join(room));
  }
  world.advance(LIMITS.missionMs);
  const answers = await times(8, (index) => people[index].call('DELETE /me'));
  expect(tally(answers.map(outcome))).toEqual({204: 8});
  await world.sweep();
  const dump = await dumpTables(world.db);
  const filled = Object.keys(dump).filter((table) => dump[table].length > 0);
  expect(filled).toEqual(['counters']);
});
