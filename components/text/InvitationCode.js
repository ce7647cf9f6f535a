import {StyleSheet} from 'react-native';
import {formatCode} from '../../logic/localization/phrases';
import Label from './Label';

export default function InvitationCode({code, testID}) {
  return (
    <Label
      kind="display"
      selectable
      // Spaced out, so that a screen reader says digits and not a number.
      aria-label={[...code].join(' ')}
      maxFontSizeMultiplier={1.2}
      style={styles.code}
      testID={testID}>
      {formatCode(code)}
    </Label>
  );
}

const styles = StyleSheet.create({
  code: {fontSize: 44, lineHeight: 56, letterSpacing: 3, textAlign: 'center'},
});
