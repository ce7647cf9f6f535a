import {DeviceEventEmitter, NativeModules} from 'react-native';

// The real library runs here, since it is the part that would probe.
jest.unmock('@react-native-community/netinfo');

const stateOf = (type) => ({type, isConnected: type !== 'none', details: {}});
const changeTo = (type) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf(type));

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => stateOf('wifi'),
};

test('it reports each return of a network, and probes no address', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockResolvedValue({status: 204});
  const {onNetworkReturn} = require('../../data/device/network');
  const handler = jest.fn();
  const stop = onNetworkReturn(handler);
  await new Promise(setImmediate);

  changeTo('wifi');
  changeTo('none');
  expect(handler).not.toHaveBeenCalled();
  changeTo('wifi');
  expect(handler).toHaveBeenCalledTimes(1);
  changeTo('cellular');
  expect(handler).toHaveBeenCalledTimes(2);

  stop();
  changeTo('wifi');
  expect(handler).toHaveBeenCalledTimes(2);
  expect(fetch).not.toHaveBeenCalled();
});
