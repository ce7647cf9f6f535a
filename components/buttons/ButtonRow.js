import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles/metrics';

/** Buttons side by side, or one above the other when they do not fit. */
export default function ButtonRow({children, style}) {
  return (
    <View style={[styles.row, style]}>
      {Children.map(
        children,
        (button) => button && <View style={styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE},
  cell: {flexGrow: 1, minWidth: '46%', maxWidth: '100%'},
});
