import {Pressable} from 'react-native';
import {PRESSED, RADIUS, TOUCH} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';
import Icon from '../Icon';

/** An icon alone. `label` is for screen readers. */
export default function GlyphButton({
  icon,
  label,
  boxed,
  tone = boxed ? 'accent' : 'ink',
  onPress,
  style,
  testID,
}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      testID={testID}
      style={({pressed}) => [
        styles.button,
        boxed && styles.boxed,
        style,
        pressed && PRESSED,
      ]}>
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => ({
  button: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  boxed: {backgroundColor: theme.card, borderRadius: RADIUS},
}));
