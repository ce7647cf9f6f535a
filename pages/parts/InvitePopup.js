import Clipboard from '@react-native-clipboard/clipboard';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Popup from '../../components/popups/Popup';
import FailureText from '../../components/text/FailureText';
import InvitationCode from '../../components/text/InvitationCode';
import Label from '../../components/text/Label';
import {LIMITS} from '../../contract/limits';
import {shareText} from '../../data/device/share';
import shareOrCopy from '../../data/shareOrCopy';
import {invitationMessage} from '../../logic/localization/phrases';
import useTranslator from '../../logic/localization/useTranslator';
import {nameMembers} from '../../logic/members';
import useAction from '../../logic/useAction';
import useAnnounce from '../../logic/useAnnounce';
import {RADIUS} from '../../styles/metrics';
import {QR_COLOURS} from '../../styles/themes';

/** With `shareAtOnce`, the share sheet opens over it, as for a new room. */
export default function InvitePopup({room, shareAtOnce, onClose}) {
  const t = useTranslator();
  const [copied, setCopied] = useState(false);
  const [firstSeen] = useState(() => room.members.map(({userId}) => userId));
  const message = invitationMessage(t, room);
  const share = useAction(async () =>
    setCopied((await shareOrCopy(message)) === 'copied'),
  );
  const offerSheet = useAction(() => shareText(message));

  const newest = nameMembers(room.members)
    .filter(({userId}) => !firstSeen.includes(userId))
    .pop();
  const arrival = newest && t('invite.justJoined', {name: newest.name});
  useAnnounce(arrival);
  useAnnounce(copied && t('invite.copied'));

  function copy() {
    Clipboard.setString(message);
    setCopied(true);
  }

  return (
    <Popup
      title={t('invite.title', {name: room.name})}
      onShow={shareAtOnce ? offerSheet.run : undefined}
      onClose={onClose}
      testID="invite">
      <InvitationCode code={room.code} testID="invite.code" />
      <View
        accessible
        role="img"
        aria-label={t('invite.qr')}
        style={styles.qr}
        testID="invite.qr">
        <QRCode
          value={room.inviteUrl}
          size={200}
          quietZone={24}
          {...QR_COLOURS}
        />
      </View>
      <ButtonRow>
        <Button
          kind="outline"
          icon={copied ? 'check' : 'content-copy'}
          label={t(copied ? 'invite.copied' : 'common.copy')}
          onPress={copy}
          testID="invite.copy"
        />
        <Button
          icon="share"
          label={t('invite.share')}
          onPress={share.run}
          testID="invite.share"
        />
      </ButtonRow>
      <FailureText failure={share.failure} testID="invite.failure" />
      <View role="status" style={styles.arrivals} testID="invite.arrivals">
        <Label kind="strong" style={styles.centred}>
          {arrival ?? t('invite.waiting')}
        </Label>
        <Label kind="small" tone="muted" style={styles.centred}>
          {t('members.count', {
            number: room.members.length,
            max: LIMITS.membersPerRoom,
          })}
        </Label>
      </View>
    </Popup>
  );
}

const styles = StyleSheet.create({
  qr: {alignSelf: 'center', borderRadius: RADIUS, overflow: 'hidden'},
  arrivals: {paddingTop: 4},
  centred: {textAlign: 'center'},
});
