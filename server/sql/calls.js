const {first, insert} = require('../database/statement');

// What came of each `clientId`, so that repeating a call does nothing new.
module.exports = {
  insert: insert('calls', ['userId', 'kind', 'clientId', 'result']),
  find: first((db, {userId, kind, clientId}) =>
    db
      .selectFrom('calls')
      .select('result')
      .where((eb) => eb.and({userId, kind, clientId})),
  ),
};
