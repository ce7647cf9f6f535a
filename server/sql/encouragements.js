const {first, insert} = require('../database/statement');

module.exports = {
  insert: insert('encouragements', ['missionId', 'fromId', 'toId', 'sentAt']),
  find: first((db, {missionId, fromId, toId}) =>
    db
      .selectFrom('encouragements')
      .select('sentAt')
      .where((eb) => eb.and({missionId, fromId, toId})),
  ),
};
