import {useEffect, useState} from 'react';
import Button from '../../components/buttons/Button';
import Card from '../../components/Card';
import NicknameField from '../../components/inputs/NicknameField';
import Page from '../../components/Page';
import {joinRoom as joinRequest} from '../../contract/requests';
import {useProfile} from '../../data/account/profile';
import {joinRoom} from '../../data/rooms/actions';
import {useRooms} from '../../data/rooms/store';
import useTranslator from '../../logic/localization/useTranslator';
import useContractForm from '../parts/useContractForm';
import CodeCard from './CodeCard';

/** A link gives `code`. It is `confirmed` if Join was already tapped on Welcome. */
export default function Join({route, navigation}) {
  const t = useTranslator();
  const {code: linkedCode = '', confirmed} = route.params;
  const [joinedRoomId, setJoinedRoomId] = useState(null);
  const {form, submit} = useContractForm(
    joinRequest,
    {code: linkedCode, nickname: useProfile.getState().nickname},
    async (values) => setJoinedRoomId((await joinRoom(values)).id),
  );
  const linkedRoomId = useRooms(
    ({byId}) =>
      Object.values(byId).find(
        ({code, status}) => code === linkedCode && status === 'active',
      )?.id,
  );
  const roomId = joinedRoomId ?? linkedRoomId;
  const join = submit.run;

  useEffect(() => {
    if (confirmed) join();
  }, [confirmed, join]);

  useEffect(() => {
    if (roomId) navigation.replace('Room', {roomId});
  }, [roomId, navigation]);

  return (
    <Page title={t('join.title')} onBack={navigation.goBack} testID="join">
      <CodeCard
        form={form}
        refusal={submit.failure}
        autoFocus={!linkedCode}
        onEdit={submit.clearFailure}
        onFull={() => form.setFocus('nickname')}
      />
      <Card>
        <NicknameField
          form={form}
          label={t('join.nickname')}
          returnKeyType="join"
          onSubmitEditing={submit.run}
          testID="join.nickname"
        />
      </Card>
      <Button
        label={t(
          submit.failure?.isFinal === false ? 'common.retry' : 'join.submit',
        )}
        busy={submit.busy}
        onPress={submit.run}
        testID="join.submit"
      />
    </Page>
  );
}
