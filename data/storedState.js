import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {reportCrash} from './device/crashReports';

const FORMAT = 1;

const stores = new Map();
let lastWrite = Promise.resolve();

// One line for all writes, so that the disk ends with the latest state.
function inTurn(write) {
  const result = lastWrite.then(write);
  lastWrite = result.catch(() => {});
  return result;
}

/**
 * A zustand store that is kept on the device under `key`. `update` shows a
 * change at once; `commit` shows it only once it is on disk, and does nothing
 * if its function returns null.
 */
export function createStoredState(key, initial) {
  const useStore = create(() => initial);
  const store = {useStore, initial, written: initial};
  stores.set(key, store);

  async function write(state) {
    if (state === store.written) return;
    await AsyncStorage.setItem(key, JSON.stringify({format: FORMAT, state}));
    store.written = state;
  }

  useStore.update = (change) => {
    useStore.setState(change);
    inTurn(() => write(useStore.getState())).catch(reportCrash);
  };

  useStore.commit = (change) =>
    inTurn(async () => {
      const changed = change(useStore.getState());
      if (!changed) return;
      await write({...useStore.getState(), ...changed});
      useStore.setState(changed);
    });

  return useStore;
}

function replaceState(store, state) {
  store.written = state;
  store.useStore.setState(state, true);
}

export const loadStoredState = () =>
  inTurn(async () => {
    const saved = await AsyncStorage.getMany([...stores.keys()]);
    stores.forEach((store, key) =>
      replaceState(store, {
        ...store.initial,
        ...JSON.parse(saved[key] ?? '{}').state,
      }),
    );
  });

export const eraseStoredState = () =>
  inTurn(async () => {
    await AsyncStorage.clear();
    stores.forEach((store) => replaceState(store, store.initial));
  });
