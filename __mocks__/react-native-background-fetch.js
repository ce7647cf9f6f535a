const phone = require('../jest/phone');

const STATUS_DENIED = 1;
const STATUS_AVAILABLE = 2;

module.exports = {
  NETWORK_TYPE_ANY: 1,
  async configure(config, onFetch, onTimeout) {
    if (!phone.allowsBackgroundRefresh) throw new Error(`${STATUS_DENIED}`);
    phone.backgroundFetch.config = config;
    phone.only('fetch', onFetch);
    phone.only('fetchTimeout', onTimeout);
    return STATUS_AVAILABLE;
  },
  registerHeadlessTask: (task) => phone.only('headlessFetch', task),
  finish(taskId) {
    phone.backgroundFetch.finished.push(taskId);
  },
};
