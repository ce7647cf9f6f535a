import Button from '../../components/buttons/Button';
import NicknameField from '../../components/inputs/NicknameField';
import Popup from '../../components/popups/Popup';
import FailureText from '../../components/text/FailureText';
import {newUser} from '../../contract/requests';
import {changeNickname} from '../../data/account/profile';
import useTranslator from '../../logic/localization/useTranslator';
import useContractForm from '../parts/useContractForm';

export default function NicknamePopup({nickname, onClose}) {
  const t = useTranslator();
  const {form, submit} = useContractForm(newUser, {nickname}, (values) =>
    changeNickname(values.nickname).then(onClose),
  );

  return (
    <Popup title={t('settings.nickname')} onClose={onClose} testID="nickname">
      <NicknameField
        autoFocus
        form={form}
        hint={t('settings.nicknameHint')}
        returnKeyType="done"
        onSubmitEditing={submit.run}
        testID="nickname.field"
      />
      <FailureText failure={submit.failure} testID="nickname.failure" />
      <Button
        label={t(submit.failure ? 'common.retry' : 'common.save')}
        busy={submit.busy}
        onPress={submit.run}
        testID="nickname.save"
      />
    </Popup>
  );
}
