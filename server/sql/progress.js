const {first, upsert} = require('../database/statement');
const calls = require('./calls');
const {selectWithProgress} = require('./missions');

const selectOne = (db, {missionId, userId}) =>
  selectWithProgress(db, userId).where('missions.id', '=', missionId);

/** The user's sessions, in any room, that ended after the running one began. */
const selectSessionsSince = (db, {userId}) =>
  db
    .selectFrom('readingSessions')
    .select(['startedAt', 'endedAt'])
    .where('userId', '=', userId)
    .whereRef('endedAt', '>', 'progress.lastStartedAt');

module.exports = {
  save: upsert(
    'progress',
    ['missionId', 'userId'],
    ['state', 'activeSeconds', 'lastStartedAt', 'lastEventAt', 'late'],
  ),
  /** The mission, with the user's progress on it. */
  find: first(selectOne),
  /** That, and what else a timer event depends on. */
  findForEvent: first(
    (db, args, {jsonArrayFrom}) =>
      selectOne(db, args).select([
        calls.selectResult(db, args).as('earlierOutcome'),
        jsonArrayFrom(selectSessionsSince(db, args)).as('otherSessions'),
      ]),
    {json: ['otherSessions']},
  ),
};
