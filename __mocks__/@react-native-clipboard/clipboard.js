const phone = require('../../jest/phone');

module.exports = {
  getString: async () => phone.clipboard,
  setString(text) {
    phone.clipboard = text;
  },
};
