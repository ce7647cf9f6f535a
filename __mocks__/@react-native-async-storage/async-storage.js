const phone = require('../../jest/phone');

const read = (key) => phone.storage.get(key) ?? null;

function writable() {
  if (phone.storageError) throw phone.storageError;
  return phone.storage;
}

const AsyncStorage = {
  getItem: async (key) => read(key),
  getMany: async (keys) =>
    Object.fromEntries(keys.map((key) => [key, read(key)])),
  getAllKeys: async () => [...phone.storage.keys()],
  setItem: (key, value) => AsyncStorage.setMany({[key]: value}),
  setMany: async (entries) =>
    Object.entries(entries).forEach((entry) => writable().set(...entry)),
  removeItem: (key) => AsyncStorage.removeMany([key]),
  removeMany: async (keys) => keys.forEach((key) => writable().delete(key)),
  clear: async () => writable().clear(),
};

module.exports = {
  __esModule: true,
  default: AsyncStorage,
  createAsyncStorage: () => AsyncStorage,
};
