import NetInfo from '@react-native-community/netinfo';

// Left on, the library polls a Google address. Our own requests are the probe.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls back when the phone gets a network, or moves to another kind. */
export function onNetworkReturn(handler) {
  let previous;
  return NetInfo.addEventListener(({isConnected, type}) => {
    const current = isConnected ? type : null;
    const returned = current && previous !== undefined && current !== previous;
    previous = current;
    if (returned) handler();
  });
}
