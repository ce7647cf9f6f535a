import {StyleSheet} from 'react-native';
import useTranslator from '../../logic/localization/useTranslator';
import useAction from '../../logic/useAction';
import Button from '../buttons/Button';
import ButtonRow from '../buttons/ButtonRow';
import FailureText from '../text/FailureText';
import Label from '../text/Label';
import Popup from './Popup';

/**
 * Says what will happen, then does it. It closes when `onConfirm` succeeds and
 * shows why when it fails. `other` is `{label, onPress}` in place of Cancel.
 */
export default function ConfirmPopup({
  title,
  lines,
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
  other,
  testID,
}) {
  const t = useTranslator();
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });

  return (
    <Popup title={title} onClose={onClose} testID={testID}>
      {lines.filter(Boolean).map((line) => (
        <Label key={line}>{line}</Label>
      ))}
      <FailureText failure={confirm.failure} testID={`${testID}.failure`} />
      <ButtonRow style={styles.buttons}>
        <Button
          kind="outline"
          label={other?.label ?? t('common.cancel')}
          onPress={other?.onPress ?? onClose}
          testID={`${testID}.cancel`}
        />
        <Button
          kind={destructive ? 'danger' : 'filled'}
          label={confirm.failure ? t('common.retry') : confirmLabel}
          busy={confirm.busy}
          onPress={confirm.run}
          testID={`${testID}.confirm`}
        />
      </ButtonRow>
    </Popup>
  );
}

const styles = StyleSheet.create({buttons: {marginTop: 4}});
