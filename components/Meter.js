import {View} from 'react-native';
import {themedStyles} from '../styles/theming';

/** How much of a whole is done. The text beside it says the same. */
export default function Meter({done, total}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.done, {width: `${(100 * done) / total}%`}]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: {borderRadius: 4, overflow: 'hidden', backgroundColor: theme.track},
  done: {height: 8, borderRadius: 4, backgroundColor: theme.accent},
}));
