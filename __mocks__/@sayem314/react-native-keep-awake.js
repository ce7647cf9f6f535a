const phone = require('../../jest/phone');

module.exports = {
  activateKeepAwake() {
    phone.isScreenKeptAwake = true;
  },
  deactivateKeepAwake() {
    phone.isScreenKeptAwake = false;
  },
};
