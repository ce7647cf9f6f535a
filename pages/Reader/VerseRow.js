import {memo} from 'react';
import {Pressable} from 'react-native';
import Label from '../../components/text/Label';
import {useIsHighlighted} from '../../data/highlights';
import {formatVerseNumber} from '../../logic/localization/references';
import useTranslator from '../../logic/localization/useTranslator';
import {FONTS, PRESSED, RADIUS, TOUCH} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';

export default memo(function VerseRow({verse, size, onPress}) {
  const t = useTranslator();
  const styles = useStyles();
  const highlighted = useIsHighlighted(verse);
  const number = formatVerseNumber(verse);
  const lineHeight = Math.round(size * 1.7);
  const mark = highlighted ? `, ${t('verse.highlighted')}` : '';

  return (
    <Pressable
      role="button"
      aria-label={`${number}, ${verse.text}${mark}`}
      accessibilityLanguage="ko"
      onPress={() => onPress(verse)}
      testID={`reader.verse.${verse.chapter}.${verse.verse}`}
      style={({pressed}) => [
        styles.row,
        highlighted && styles.highlighted,
        pressed && PRESSED,
      ]}>
      <Label
        kind="smallStrong"
        tone={highlighted ? 'ink' : 'accent'}
        style={[styles.number, {lineHeight}]}>
        {number}
      </Label>
      <Label lang="ko" style={[styles.text, {fontSize: size, lineHeight}]}>
        {verse.text}
      </Label>
    </Pressable>
  );
});

const useStyles = themedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    gap: 6,
    minHeight: TOUCH,
    marginHorizontal: 8,
    marginVertical: 1,
    paddingHorizontal: 8,
    paddingVertical: 6,
    borderRadius: RADIUS,
  },
  highlighted: {backgroundColor: theme.highlight},
  number: {flexShrink: 0, minWidth: 19},
  text: {flex: 1, fontFamily: FONTS.verse},
}));
