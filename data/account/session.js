import {create} from 'zustand';
import PushService from '../../logic/notifications/PushService';
import api from '../api/calls';
import {Failure, useConnection} from '../api/client';
import {clearToken, readToken, saveToken} from '../device/token';
import {eraseStoredState, loadStoredState} from '../storedState';
import {pauseRunningSession} from '../timer/queue';
import {adoptUser, myId, useProfile} from './profile';

/**
 * `status` is 'opening', 'restoring' (fetching the profile after a reinstall),
 * 'new' (no identity was ever stored), 'ready', or 'blocked' by a `failure`.
 */
export const useSession = create(() => ({status: 'opening', failure: null}));

const enter = (status, failure = null) =>
  useSession.setState({status, failure});

const adoptToken = (token) => useConnection.setState({token, refused: false});

const onDevice = (work, code) =>
  work.catch(() => {
    throw new Failure(code);
  });

async function resumeIdentity() {
  await onDevice(loadStoredState(), 'STORAGE');
  await onDevice(pauseRunningSession(), 'STORAGE');
  const token = await onDevice(readToken(), 'KEYCHAIN');
  const wasRefused = useConnection.getState().refused;
  adoptToken(token);
  if (!token) {
    // A profile without its token is a restored backup, not a first launch.
    if (myId()) throw new Failure('SESSION_EXPIRED');
    return 'new';
  }
  if (!myId()) {
    enter('restoring');
    await adoptUser((await api.getUser()).user);
  } else if (wasRefused) {
    await api.getUser();
  }
  return 'ready';
}

let opening = null;

/** Opens what the device holds. A later call does so again only if blocked. */
export function openSession() {
  const {status} = useSession.getState();
  if (status === 'ready' || status === 'new') return Promise.resolve();
  opening ??= resumeIdentity()
    .then(enter, (failure) => enter('blocked', failure))
    .finally(() => {
      opening = null;
    });
  return opening;
}

export async function createIdentity(nickname) {
  const {user, token} = await api.createUser({nickname});
  await onDevice(saveToken(token), 'KEYCHAIN');
  await onDevice(adoptUser(user), 'STORAGE');
  adoptToken(token);
  enter('ready');
}

/** Erases the identity and all else from this device. */
export async function startOver() {
  await onDevice(clearToken(), 'KEYCHAIN');
  adoptToken(null);
  enter('opening');
  try {
    await onDevice(eraseStoredState(), 'STORAGE');
    await PushService.cancelAll();
    enter('new');
  } catch (failure) {
    enter('blocked', failure);
  }
}

let deleting = false;

export async function deleteMyData() {
  deleting = true;
  try {
    await useProfile.commit(() => ({deleteRequested: true}));
    await api.deleteUser().catch((failure) => {
      if (failure.status !== 401) throw failure;
    });
    await startOver();
  } finally {
    deleting = false;
  }
}

/** The server still knows this user, so an unanswered delete did not happen. */
export function confirmIdentity() {
  if (!deleting && useProfile.getState().deleteRequested) {
    useProfile.update({deleteRequested: false});
  }
}

useConnection.subscribe(({refused}, before) => {
  if (!refused || before.refused || deleting) return;
  if (useProfile.getState().deleteRequested) {
    startOver().catch((failure) => enter('blocked', failure));
  } else {
    enter('blocked', new Failure('SESSION_EXPIRED'));
  }
});
