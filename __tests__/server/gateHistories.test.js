// GATE_HISTORIES=100000 runs the long version, and GATE_SEED picks other ones.

const assert = require('node:assert');
const {randomUUID} = require('node:crypto');
const fc = require('fast-check');
const {DAY, HOUR} = require('../../contract/limits');
const {TIMER_ACTIONS} = require('../../contract/timer');
const {times} = require('../../jest/server/client');
const {GateModel} = require('../../jest/server/gateModel');
const {
  POSTGRES,
  outcome,
  startWorld,
  tally,
} = require('../../jest/server/world');

const HISTORIES = Number(process.env.GATE_HISTORIES ?? 1000);
const SEED = Number(process.env.GATE_SEED ?? 4);
// Servers with a clock each, run side by side.
const LANES = 4;
const PEOPLE = 3;

const person = fc.nat(PEOPLE - 1);
const missionsBack = fc.constantFrom(0, 0, 0, 0, 1, 2);
const kind = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({type: fc.constant(type), who: person, ...fields}),
});
const anyStep = fc.oneof(
  kind(4, 'join'),
  kind(1, 'leave'),
  kind(1, 'remove', {other: person}),
  kind(1, 'erase'),
  kind(6, 'finish', {missionsBack}),
  kind(3, 'timer', {missionsBack, action: fc.constantFrom(...TIMER_ACTIONS)}),
  kind(2, 'repeat', {which: fc.nat()}),
  kind(5, 'wait', {
    ms: fc.constantFrom(HOUR, DAY, 2 * DAY - 1, 2 * DAY, 2 * DAY, 9 * DAY),
    sweep: fc.boolean(),
  }),
);
const anyHistory = fc.record({
  missionCount: fc.integer({min: 1, max: 8}),
  guests: fc.nat(PEOPLE - 1),
  steps: fc.array(anyStep, {minLength: 4, maxLength: 20, size: 'max'}),
});

const summarise = (room) => ({
  mission: room.currentMission?.index ?? null,
  deadline: room.currentMission && Date.parse(room.currentMission.deadlineAt),
  locked: room.lockedMissionCount,
  host: room.hostId,
  members: room.members.map((member) => ({
    who: member.userId,
    misses: member.missCount,
    missedLast: member.missedLast,
    finished: room.status === 'active' && member.state === 'finished',
  })),
});

/** Plays one history on the server and the model. Returns what came up in it. */
async function play(world, {missionCount, guests, steps}) {
  // A new hour, so that one history's identities and guesses limit no other.
  world.advance(HOUR);
  const people = await times(PEOPLE, () => world.signUp());
  const room = await people[0].createRoom({
    rangeEnd: {book: 1, chapter: 2 * missionCount},
  });
  const model = new GateModel({
    host: people[0].id,
    missionCount,
    now: world.time,
  });
  const missions = {1: room.currentMission};
  const sent = [];
  const seen = new Set();

  async function agree(call, expected) {
    assert.equal(outcome(await call), expected);
    seen.add(expected);
  }
  function send(event) {
    const {by, action, index, clientId} = event;
    const expected = people.includes(by)
      ? model.timer(by.id, action, index, clientId)
      : '401 SESSION_EXPIRED';
    return agree(by.timer(action, missions[index], {clientId}), expected);
  }
  async function sendNew({who, missionsBack: back}, action) {
    // A mission can open and close between two looks at the room.
    const index = Number(Object.keys(missions).at(-1 - back) ?? 1);
    sent.push({by: people[who], action, index, clientId: randomUUID()});
    await send(sent.at(-1));
  }
  async function compareRooms() {
    const viewer = people.find(({id}) => id === model.order[0]);
    if (!viewer) return world.sweep();
    const now = await viewer.view(room);
    assert.equal(JSON.stringify(summarise(now)), JSON.stringify(model.view()));
    for (const mission of [now.previousMission, now.currentMission]) {
      if (mission) missions[mission.index] = mission;
    }
    seen.add(now.previousMission?.closeReason).add(now.status);
  }

  const act = {
    join: (_, me) => agree(me.tryCode(room.code), model.join(me.id)),
    leave: (_, me) =>
      agree(me.call(`POST /rooms/${room.id}/leave`), model.leave(me.id)),
    remove: ({other}, me) =>
      agree(
        me.call(`DELETE /rooms/${room.id}/members/${people[other].id}`),
        model.remove(me.id, people[other].id),
      ),
    async erase({who}, me) {
      await agree(me.call('DELETE /me'), model.erase(me.id));
      people[who] = await world.signUp();
    },
    timer: (step) => sendNew(step, step.action),
    finish: (step) =>
      sendNew(step, 'start').then(() => sendNew(step, 'complete')),
    repeat: ({which}) => sent.length > 0 && send(sent[which % sent.length]),
    async wait({ms, sweep}) {
      // Nobody has touched the room since the last wait.
      if (unsettled) await world.sweep();
      const before = model.order.length;
      world.advance(ms);
      model.wait(ms);
      if (model.order.length < before) seen.add('thirdMiss');
      if (sweep) await compareRooms();
      unsettled = !sweep;
    },
  };

  let unsettled = false;
  const arrivals = people.slice(1, guests + 1).map((_, guest) => ({
    type: 'join',
    who: guest + 1,
  }));
  for (const step of [...arrivals, ...steps]) {
    await act[step.type](step, people[step.who]);
    // After a wait, the next step's own request may have to settle the deadline.
    if (step.type !== 'wait') await compareRooms();
  }
  await compareRooms();
  for (const one of people) {
    const {completedMissions} = await one.stats();
    assert.equal(completedMissions, model.completedBy(one.id));
    // Otherwise later histories' clock jumps would keep settling this room.
    await one.call(`POST /rooms/${room.id}/leave`);
  }
  return [...seen];
}

test(
  `the server agrees with a model of the gate over ${HISTORIES} histories`,
  async () => {
    const seen = [];
    await times(LANES, async (lane) => {
      let codes = 0;
      const world = await startWorld({
        inMemory: !POSTGRES,
        drawCode: () => String(codes++).padStart(6, '0'),
      });
      await fc.assert(
        fc.asyncProperty(anyHistory, async (history) => {
          seen.push(...(await play(world, history)));
        }),
        {seed: SEED * LANES + lane, numRuns: Math.ceil(HISTORIES / LANES)},
      );
    });
    // The histories reach the corners, and do not only pass them by.
    const counts = tally(seen);
    for (const corner of [
      'everyoneFinished',
      'deadline',
      'thirdMiss',
      'completed',
      '403 REMOVED',
      '409 NOT_READ',
      '410 ROOM_FINISHED',
    ]) {
      expect(counts[corner]).toBeGreaterThan(HISTORIES / 50);
    }
  },
  HISTORIES * 400,
);
