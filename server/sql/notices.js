const {all, pick, write} = require('../database/statement');

// A counter row, not a sequence: it stays locked until the commit, so positions
// appear in order and a cursor never steps over one that is still on its way.
const advanceCounter = write((db) =>
  db
    .updateTable('counters')
    .set((eb) => ({value: eb('value', '+', 1)}))
    .where('name', '=', 'notices'),
);

const insertAtCounter = write((db, args) =>
  db.insertInto('notices').values({
    ...pick(args, [
      'roomId',
      'roomVersion',
      'fromId',
      'toId',
      'type',
      'event',
      'createdAt',
    ]),
    position: db
      .selectFrom('counters')
      .select('value')
      .where('name', '=', 'notices'),
  }),
);

/** A member's are those since they arrived. A former member's is the removal. */
const isFor = (eb, userId) =>
  eb.and([
    eb('notices.roomVersion', '>=', eb.ref('memberships.joinedVersion')),
    eb('memberships.state', '=', 'active').or('type', '=', 'member_removed'),
    eb('toId', 'is', null).or('toId', '=', userId),
    eb('fromId', 'is', null).or('fromId', '!=', userId),
  ]);

module.exports = {
  insert(session, notice) {
    advanceCounter(session);
    insertAtCounter(session, notice);
  },
  findPage: all(
    (db, {userId, after, since, limit}) =>
      db
        .selectFrom('memberships')
        .innerJoin('notices', 'notices.roomId', 'memberships.roomId')
        .select(['position', 'event'])
        .where('memberships.userId', '=', userId)
        .where('position', '>', after)
        .where('createdAt', '>', since)
        .where((eb) => isFor(eb, userId))
        .orderBy('position')
        .limit(limit),
    {json: ['event']},
  ),
  deleteOld: write((db, {until}) =>
    db.deleteFrom('notices').where('createdAt', '<=', until),
  ),
};
