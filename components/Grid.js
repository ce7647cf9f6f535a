import {StyleSheet, View} from 'react-native';

export default function Grid({style, ...props}) {
  return <View style={[styles.grid, style]} {...props} />;
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
});
