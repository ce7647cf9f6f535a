import {View} from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/text/Label';
import useTranslator from '../../logic/localization/useTranslator';
import {themedStyles} from '../../styles/theming';

/** A day or a chapter, read or not. Seven fill a line. */
export default function TickCell({number, name, ticked, testID}) {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${t(ticked ? 'progress.read' : 'progress.unread')}`}
      style={styles.slot}
      testID={`${testID}.${ticked ? 'read' : 'unread'}`}>
      <View style={[styles.cell, ticked && styles.ticked]}>
        <Label
          kind={ticked ? 'smallStrong' : 'small'}
          tone={ticked ? 'onAccent' : 'muted'}
          maxFontSizeMultiplier={1.2}>
          {number}
        </Label>
        {ticked ? <Icon name="check" tone="onAccent" size={14} /> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  slot: {width: '14.28%', padding: 2},
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    borderRadius: 6,
    backgroundColor: theme.page,
  },
  ticked: {backgroundColor: theme.accent},
}));
