const {LIMITS} = require('../../contract/limits');
const {Refusal, tooMany} = require('../Refusal');
const calls = require('../sql/calls');
const meditations = require('../sql/meditations');
const rooms = require('../sql/rooms');
const {requireMember} = require('./access');
const {NEWEST, readPage} = require('./paging');
const {readAsMember, transact} = require('./transact');
const {showMeditation} = require('./views');

const NO_VERSE = {book: null, chapter: null, verse: null};

const announce = (change, room, missionId) =>
  change.announce(room, {type: 'meditation_changed', missionId});

async function findOrRefuse(session, id) {
  const meditation = await meditations.find(session, {id});
  if (!meditation) throw new Refusal('NOT_FOUND');
  return meditation;
}

async function listMeditations(context, {cursor = NEWEST, ...target}) {
  await readAsMember(context, rooms.find, target);
  const {rows, nextCursor} = await readPage(
    (limit) =>
      meditations.findPage(context.database, {
        ...target,
        before: cursor,
        limit,
      }),
    ({position}) => position,
  );
  return {meditations: rows.map(showMeditation), nextCursor};
}

const postMeditation = (context, {userId, missionId, clientId, ...content}) =>
  transact(context, async (change) => {
    const {session} = change;
    const call = {userId, kind: 'meditation', clientId};
    const [room, earlier, {count}] = await Promise.all([
      change.enter({userId, missionId}),
      calls.find(session, call),
      meditations.countBy(session, {authorId: userId, missionId}),
    ]);
    requireMember(room);
    if (earlier) {
      const posted = await findOrRefuse(session, earlier.result);
      // Access was checked for this mission alone.
      if (posted.missionId !== missionId) {
        throw new Refusal('INVALID', 'clientId: was used on another mission');
      }
      return {meditation: showMeditation(posted)};
    }
    if (count >= LIMITS.meditationsPerMission) {
      throw tooMany(
        'meditations',
        `Too many meditations (max ${LIMITS.meditationsPerMission} per mission)`,
      );
    }
    announce(change, room, missionId);
    const meditation = {
      id: context.drawId(),
      roomId: room.id,
      missionId,
      authorId: userId,
      nickname: room.callerNickname,
      position: room.version,
      body: content.body,
      ...(content.verseRef ?? NO_VERSE),
      quoteText: content.quoteText ?? null,
      createdAt: change.now,
      editedAt: null,
    };
    meditations.insert(session, meditation);
    calls.insert(session, {...call, result: meditation.id});
    return {meditation: showMeditation(meditation)};
  });

/** Only its author changes a meditation, so the author's lock holds it still. */
async function takeOwn(change, {userId, id}) {
  await change.lockUser(userId);
  const meditation = await findOrRefuse(change.session, id);
  const room = await change.lockRoom({roomId: meditation.roomId, userId});
  requireMember(room);
  if (meditation.authorId !== userId) {
    throw new Refusal('NOT_ALLOWED', 'Only the author may change a meditation');
  }
  announce(change, room, meditation.missionId);
  return meditation;
}

const editMeditation = (context, {body, ...target}) =>
  transact(context, async (change) => {
    const meditation = await takeOwn(change, target);
    const edited = {...meditation, body, editedAt: change.now};
    meditations.edit(change.session, edited);
    return {meditation: showMeditation(edited)};
  });

const deleteMeditation = (context, target) =>
  transact(context, async (change) => {
    meditations.remove(change.session, await takeOwn(change, target));
  });

module.exports = {
  listMeditations,
  postMeditation,
  editMeditation,
  deleteMeditation,
};
