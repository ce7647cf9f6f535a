const {LIMITS} = require('../../contract/limits');
const {tooMany} = require('../Refusal');

module.exports = async function socket(app) {
  const {sockets} = app.context;

  // Not async: nothing may come between this count and the socket's arrival.
  function preHandler({user}, reply, done) {
    if (sockets.countOf(user.id) < LIMITS.socketsPerUser) return done();
    done(tooMany('sockets', `Too many sockets (max ${LIMITS.socketsPerUser})`));
  }

  app.get('/socket', {websocket: true, preHandler}, (opened, {user}) =>
    sockets.add(user.id, opened),
  );
};
