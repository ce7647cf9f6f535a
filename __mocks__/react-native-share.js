const phone = require('../jest/phone');

module.exports = {
  async open({message, failOnCancel = true}) {
    phone.shared.push(message);
    if (!phone.dismissesShareSheet) return {success: true};
    if (failOnCancel) throw new Error('User did not share');
    return {success: false, dismissedAction: true};
  },
};
