import {Pressable} from 'react-native';
import {PRESSED, RADIUS, SPACE, TOUCH} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';
import Label from '../text/Label';

/** One of several options, filled when it is the chosen one. */
export default function Choice({label, chosen, onPress, style, ...props}) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.choice,
        chosen && styles.chosen,
        style,
        pressed && PRESSED,
      ]}
      {...props}>
      <Label kind="strong" tone={chosen ? 'onAccent' : 'ink'}>
        {label}
      </Label>
    </Pressable>
  );
}

const useStyles = themedStyles((theme) => ({
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: SPACE,
    borderRadius: RADIUS,
    backgroundColor: theme.page,
  },
  chosen: {backgroundColor: theme.accent},
}));
