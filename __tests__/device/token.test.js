import {clearToken, readToken, saveToken} from '../../data/device/token';
import phone from '../../jest/phone';

test('a token is kept until it is cleared', async () => {
  expect(await readToken()).toBeNull();
  await saveToken('secret');
  expect(await readToken()).toBe('secret');
  await clearToken();
  expect(await readToken()).toBeNull();
});

test('it can be read while the phone is locked, and stays on this phone', async () => {
  await saveToken('secret');
  expect([...phone.keychain.values()][0].options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a keychain that fails is not taken for an empty one', async () => {
  phone.keychainError = new Error('Could not decrypt');
  await expect(readToken()).rejects.toThrow('Could not decrypt');
});

test('a save that the keychain declines is an error', async () => {
  jest
    .spyOn(require('react-native-keychain'), 'setGenericPassword')
    .mockResolvedValueOnce(false);
  await expect(saveToken('secret')).rejects.toThrow('did not store');
});
