import {Pressable, View} from 'react-native';
import {PRESSED, SPACE} from '../styles/metrics';
import {raised, themedStyles} from '../styles/theming';

/** With `onPress` the whole card is a button. `rows` suits a list of rows. */
export default function Card({onPress, rows, style, ...props}) {
  const styles = useStyles();
  const look = [styles.card, rows && styles.rows, style];
  if (!onPress) return <View style={look} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({pressed}) => [look, pressed && PRESSED]}
      {...props}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  card: {...raised(theme), padding: 14, gap: SPACE},
  rows: {paddingVertical: 4, gap: 0},
}));
