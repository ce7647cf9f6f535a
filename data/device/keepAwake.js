import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** Does nothing in a browser, where the library's functions are empty. */
export function keepScreenAwake(awake) {
  if (awake) activateKeepAwake();
  else deactivateKeepAwake();
}
