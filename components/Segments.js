import {View} from 'react-native';
import {themedStyles} from '../styles/theming';

/** A bar with one segment per member. The text beside it says the same. */
export default function Segments({filled, total}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.bar, total > 12 && styles.tight]}>
      {Array.from({length: total}, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < filled && styles.filled]}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {flexDirection: 'row', gap: 4},
  tight: {gap: 2},
  segment: {flex: 1, height: 8, borderRadius: 4, backgroundColor: theme.track},
  filled: {backgroundColor: theme.accent},
}));
