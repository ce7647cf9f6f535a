import {Linking} from 'react-native';

/** Calls `handler` with the link that started the app, and with each later one. */
export function onLink(handler) {
  Linking.getInitialURL().then((url) => url && handler(url));
  const listener = Linking.addEventListener('url', ({url}) => handler(url));
  return () => listener.remove();
}
