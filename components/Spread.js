import {StyleSheet, View} from 'react-native';
import {SPACE} from '../styles/metrics';

/** Children at both ends of a line, wrapping when large text needs the room. */
export default function Spread({style, ...props}) {
  return <View style={[styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE,
  },
});
