const {first, include, insert, write} = require('../database/statement');

module.exports = {
  insertSession: insert('readingSessions', [
    'id',
    'userId',
    'missionId',
    'startedAt',
    'endedAt',
    'seconds',
  ]),
  addToTotals: write((db, {userId, seconds, missions}) =>
    db
      .updateTable('users')
      .set((eb) => ({
        totalSeconds: eb('totalSeconds', '+', seconds),
        completedMissions: eb('completedMissions', '+', missions),
      }))
      .where('id', '=', userId),
  ),
  addDay: include('readDays', ['userId', 'day']),
  addChapter: include('readChapters', ['userId', 'chapter']),
  find: first(
    (db, {userId}, {jsonArrayFrom}) => {
      const listOf = (table, column) =>
        jsonArrayFrom(
          db
            .selectFrom(table)
            .select(column)
            .where('userId', '=', userId)
            .orderBy(column),
        );
      return db
        .selectFrom('users')
        .select([
          'totalSeconds',
          'completedMissions',
          listOf('readDays', 'day').as('days'),
          listOf('readChapters', 'chapter').as('chapters'),
        ])
        .where('id', '=', userId);
    },
    {json: ['days', 'chapters']},
  ),
};
