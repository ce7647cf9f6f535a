const phone = require('../../jest/phone');

module.exports = {
  init(options) {
    phone.sentryOptions = options;
  },
  captureException(error) {
    if (phone.sentryOptions) phone.crashReports.push(error);
  },
};
