import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles/metrics';
import Choice from '../buttons/Choice';
import Grid from '../Grid';
import Label from '../text/Label';

/** `options` are `{value, label}`. */
export default function ChoiceGroup({
  label,
  options,
  value,
  onChange,
  choiceStyle = styles.stretched,
  testID,
}) {
  return (
    <View style={styles.group}>
      {label ? <Label kind="strong">{label}</Label> : null}
      <Grid role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Choice
            key={option.label}
            label={option.label}
            aria-label={option.spoken}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
            style={choiceStyle}
            testID={`${testID}.${option.value}`}
          />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACE},
  stretched: {flexGrow: 1, minWidth: '30%'},
});
