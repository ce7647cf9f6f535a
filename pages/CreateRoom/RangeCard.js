import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/Card';
import PlacePopup from '../../components/popups/PlacePopup';
import Row from '../../components/Row';
import FailureText from '../../components/text/FailureText';
import Label from '../../components/text/Label';
import {chaptersInBook, countChapters} from '../../contract/places';
import {formatCount} from '../../logic/localization/phrases';
import {formatChapter} from '../../logic/localization/references';
import useTranslator from '../../logic/localization/useTranslator';
import {SPACE} from '../../styles/metrics';

const END_BEFORE_START = {problem: 'endBeforeStart'};
const ICONS = {rangeStart: 'play-arrow', rangeEnd: 'flag'};

export default function RangeCard({form}) {
  const t = useTranslator();
  const [picking, setPicking] = useState(null);
  const [rangeStart, rangeEnd] = useWatch({
    control: form.control,
    name: ['rangeStart', 'rangeEnd'],
  });
  const range = {rangeStart, rangeEnd};
  const count = countChapters(rangeStart, rangeEnd);

  function pick(place) {
    form.setValue(picking, place);
    // Most groups read a book to its end, so a later start takes the end along.
    if (picking === 'rangeStart' && countChapters(place, rangeEnd) < 1) {
      form.setValue('rangeEnd', {
        ...place,
        chapter: chaptersInBook(place.book),
      });
    }
  }

  return (
    <Card rows>
      {Object.entries(range).map(([name, place], index) => (
        <Row
          key={name}
          first={index === 0}
          icon={ICONS[name]}
          label={t(`create.${name}`)}
          value={formatChapter(t, place)}
          onPress={() => setPicking(name)}
          testID={`create.${name}`}
        />
      ))}
      <View style={styles.total}>
        {count > 0 ? (
          <Label kind="title" tone="accent" testID="create.total">
            {t('create.total', {count, number: formatCount(count)})}
          </Label>
        ) : (
          <FailureText
            failure={END_BEFORE_START}
            testID="create.range.problem"
          />
        )}
      </View>
      {picking ? (
        <PlacePopup
          title={t(`create.${picking}`)}
          value={range[picking]}
          onChange={pick}
          onClose={() => setPicking(null)}
          testID="place"
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: {alignItems: 'flex-end', paddingBottom: SPACE},
});
