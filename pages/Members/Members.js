import {useState} from 'react';
import Button from '../../components/buttons/Button';
import Card from '../../components/Card';
import Page from '../../components/Page';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import Row from '../../components/Row';
import Label from '../../components/text/Label';
import {LIMITS} from '../../contract/limits';
import {useMyId} from '../../data/account/profile';
import {removeMember} from '../../data/rooms/actions';
import {formatMisses, memberTitle} from '../../logic/localization/memberLines';
import useTranslator from '../../logic/localization/useTranslator';
import {foreseeDeparture, nameMembers} from '../../logic/members';
import LeaveRow from '../parts/LeaveRow';
import StaleBanner from '../parts/StaleBanner';
import withRoom from '../parts/withRoom';
import InvitationCard from './InvitationCard';

export default withRoom(function Members({room, navigation}) {
  const t = useTranslator();
  const myId = useMyId();
  const [removing, setRemoving] = useState(null);
  const hosting = room.hostId === myId;
  const members = nameMembers(room.members);

  return (
    <Page
      title={t('members.title')}
      onBack={navigation.goBack}
      testID="members">
      <StaleBanner testID="members.stale" />
      {room.status === 'active' ? (
        <InvitationCard room={room} hosting={hosting} />
      ) : null}
      <Label role="heading" kind="strong">
        {t('members.count', {
          number: members.length,
          max: LIMITS.membersPerRoom,
        })}
      </Label>
      <Card rows>
        {members.map((member, index) => (
          <Row
            key={member.userId}
            first={index === 0}
            icon={member.userId === room.hostId ? 'star' : 'person'}
            label={memberTitle(t, member, {myId, hostId: room.hostId})}
            detail={
              member.missCount
                ? formatMisses(t, member.missCount)
                : t('members.noMisses')
            }
            detailTone={member.missCount ? 'danger' : 'muted'}
            testID="members.member">
            {hosting && member.userId !== myId ? (
              <Button
                compact
                kind="danger"
                label={t('remove.action')}
                aria-label={`${t('remove.action')}, ${member.name}`}
                onPress={() => setRemoving(member)}
                testID="members.member.remove"
              />
            ) : null}
          </Row>
        ))}
      </Card>
      <Card rows>
        <LeaveRow first room={room} testID="members.leave" />
      </Card>
      {removing ? (
        <ConfirmPopup
          destructive
          title={t('remove.title', removing)}
          lines={[
            t('remove.permanent', removing),
            t(`remove.${foreseeDeparture(room, removing.userId).effect}`),
          ]}
          confirmLabel={t('remove.action')}
          onConfirm={() => removeMember(room.id, removing.userId)}
          onClose={() => setRemoving(null)}
          testID="remove"
        />
      ) : null}
    </Page>
  );
});
