const phone = require('../jest/phone');

function keychain() {
  if (phone.keychainError) throw phone.keychainError;
  return phone.keychain;
}

module.exports = {
  ...jest.requireActual('../node_modules/react-native-keychain/src/enums'),
  getGenericPassword: async ({service}) => keychain().get(service) ?? false,
  async setGenericPassword(username, password, options) {
    keychain().set(options.service, {username, password, options});
    return {service: options.service, storage: options.storage};
  },
  async resetGenericPassword({service}) {
    keychain().delete(service);
    return true;
  },
};
