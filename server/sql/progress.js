const {upsert} = require('../database/statement');

module.exports = {
  save: upsert(
    'progress',
    ['missionId', 'userId'],
    ['state', 'activeSeconds', 'lastStartedAt', 'lastEventAt', 'late'],
  ),
};
