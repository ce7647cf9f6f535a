const {first, insert} = require('../database/statement');

// What came of each `clientId`, so that repeating a call does nothing new.
const selectResult = (db, {userId, kind, clientId}) =>
  db
    .selectFrom('calls')
    .select('result')
    .where((eb) => eb.and({userId, kind, clientId}));

module.exports = {
  selectResult,
  insert: insert('calls', ['userId', 'kind', 'clientId', 'result']),
  find: first(selectResult),
};
