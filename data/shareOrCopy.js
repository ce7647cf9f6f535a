import Clipboard from '@react-native-clipboard/clipboard';
import {shareText} from './device/share';

/** Resolves to 'shared', or to 'copied' where there is no share sheet. */
export default async function shareOrCopy(message) {
  if (await shareText(message)) return 'shared';
  Clipboard.setString(message);
  return 'copied';
}
