const {ordinalOf} = require('../../contract/places');
const {Refusal} = require('../Refusal');
const {isOpen} = require('../rules/gate');
const calls = require('../sql/calls');
const codes = require('../sql/codes');
const lockedMissions = require('../sql/lockedMissions');
const memberships = require('../sql/memberships');
const missions = require('../sql/missions');
const rooms = require('../sql/rooms');
const {requireHost} = require('./access');
const {openNextMission} = require('./gate');
const {admit, requireRoomToSpare} = require('./members');
const {NEWEST, readPage} = require('./paging');
const {readAsMember, transact} = require('./transact');
const {showMission, showProgress, showRoom, showTime} = require('./views');

const CODE_DRAWS = 100;
const TOP_OF_LIST = `${Number.MAX_SAFE_INTEGER}_ffffffff-ffff-ffff-ffff-ffffffffffff`;

async function claimCode({drawCode}, {session, now}, roomId) {
  for (let draw = 0; draw < CODE_DRAWS; draw++) {
    const code = drawCode();
    if (await codes.claim(session, {code, roomId, now})) return code;
  }
  throw new Error(`No free room code in ${CODE_DRAWS} draws`);
}

async function getRoom(context, target) {
  const {room, now} = await readAsMember(context, rooms.findToShow, target);
  const {publicUrl} = context.settings;
  return {room: showRoom(room, {userId: target.userId, now, publicUrl})};
}

async function foundRoom(context, change, host, {name, rangeStart, rangeEnd}) {
  const {session, now} = change;
  const id = context.drawId();
  const room = {
    id,
    name,
    code: await claimCode(context, change, id),
    hostId: host.id,
    firstChapter: ordinalOf(rangeStart),
    lastChapter: ordinalOf(rangeEnd),
    version: 0,
    missionIndex: 0,
    lockedMissionCount: 0,
    createdAt: now,
    completedAt: null,
    members: [],
  };
  rooms.insert(session, room);
  room.lockedMissionCount = lockedMissions.plan(session, room, context);
  await openNextMission(change, room);
  await admit(change, room, host, host.nickname);
  rooms.save(session, room);
  return id;
}

async function createRoom(context, {userId, clientId, ...details}) {
  const call = {userId, kind: 'room', clientId};
  const roomId = await transact(context, async (change) => {
    const [host, earlier] = await Promise.all([
      change.lockUser(userId),
      calls.find(change.session, call),
    ]);
    if (earlier) return earlier.result;
    await requireRoomToSpare(change, userId);
    const result = await foundRoom(context, change, host, details);
    calls.insert(change.session, {...call, result});
    return result;
  });
  return getRoom(context, {roomId, userId});
}

async function renewCode(context, target) {
  await transact(context, async (change) => {
    const room = await change.enter(target);
    requireHost(room, target.userId, 'renew the code');
    if (!isOpen(room.mission)) throw new Refusal('ROOM_FINISHED');
    const old = {roomId: room.id, code: room.code};
    room.code = await claimCode(context, change, room.id);
    codes.free(change.session, old);
    change.announce(room, {type: 'room_changed'});
  });
  return getRoom(context, target);
}

/** A due deadline can remove the user from a room while it is being listed. */
const unlessRefused = (error) => {
  if (!(error instanceof Refusal)) throw error;
  return [];
};

async function listRooms(context, {userId, cursor = TOP_OF_LIST}) {
  const [rank, lastId] = cursor.split('_');
  const after = {userId, rank: Number(rank), roomId: lastId};
  const {rows, nextCursor} = await readPage(
    (limit) => memberships.findRoomPage(context.database, {...after, limit}),
    (row) => `${row.rank}_${row.roomId}`,
  );
  const found = await Promise.all(
    rows.map(({roomId}) =>
      getRoom(context, {roomId, userId}).then(({room}) => room, unlessRefused),
    ),
  );
  // Likewise it can complete a room that was ranked as active.
  const isCompleted = ({status}) => status === 'completed';
  return {
    rooms: found.flat().sort((a, b) => isCompleted(a) - isCompleted(b)),
    nextCursor,
    serverTime: showTime(context.now()),
  };
}

async function listMissions(context, {cursor = NEWEST, ...target}) {
  const {now} = await readAsMember(context, rooms.find, target);
  const {rows, nextCursor} = await readPage(
    (limit) =>
      missions.findHistory(context.database, {
        ...target,
        before: cursor,
        limit,
      }),
    ({index}) => index,
  );
  return {
    missions: rows.map((row) => ({
      ...showMission(row),
      status: isOpen(row) ? 'open' : 'closed',
      finishers: row.finishers,
      myProgress: showProgress(row, now),
    })),
    nextCursor,
    serverTime: showTime(now),
  };
}

/** Each room's version by its id, or undefined once the user is deleted. */
async function findVersions({database}, userId) {
  const user = await memberships.findVersions(database, {userId});
  return (
    user &&
    Object.fromEntries(user.rooms.map((room) => [room.roomId, room.version]))
  );
}

module.exports = {
  createRoom,
  getRoom,
  listRooms,
  listMissions,
  renewCode,
  findVersions,
};
