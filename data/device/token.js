import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'org.groupbiblereading.app.token';

/** Null when none is stored. A keychain that fails rejects instead. */
export async function readToken() {
  const entry = await getGenericPassword({service});
  return entry ? entry.password : null;
}

export async function saveToken(token) {
  const stored = await setGenericPassword('token', token, {
    service,
    // Both let a background fetch read the token while the phone is locked.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!stored) throw new Error('The keychain did not store the token');
}

export async function clearToken() {
  await resetGenericPassword({service});
}
