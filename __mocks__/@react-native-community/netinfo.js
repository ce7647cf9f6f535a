const phone = require('../../jest/phone');

module.exports = {
  configure() {},
  addEventListener(listener) {
    const report = () =>
      listener({type: phone.network, isConnected: phone.network !== 'none'});
    report();
    return phone.on('network', report);
  },
};
