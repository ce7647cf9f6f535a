import {FlashList} from '@shopify/flash-list';
import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Label from '../../components/text/Label';
import {useProfile} from '../../data/account/profile';
import {readChapter} from '../../data/bible';
import {readingOf, rememberPlace} from '../../data/timer/readings';
import {formatChapter} from '../../logic/localization/references';
import useTranslator from '../../logic/localization/useTranslator';
import {verseKey} from '../../logic/verses';
import {VERSE_SIZES} from '../../styles/metrics';
import VerseRow from './VerseRow';

const VIEWABILITY = {itemVisiblePercentThreshold: 50, minimumViewTime: 150};
// Drawn in one pass. The default, two rows at a time, lays the page out each time.
const FIRST_SCREENFUL = {initialDrawBatchSize: 10};
const ROWS_TO_COUNT_AS_SCROLLING = 3;

const listRows = ({chapters}) => [
  ...chapters.flatMap((place) => [
    {kind: 'heading', ...place},
    ...readChapter(place).map((verse) => ({kind: 'verse', ...verse})),
  ]),
  // It also stands in for a last verse too tall to be half on screen.
  {kind: 'end'},
];

// Reading again starts from the top.
const rowToOpenAt = ({progress, row}) =>
  progress.state === 'finished' ? 0 : row;

const kindOf = ({kind}) => kind;

export default function VerseList({
  mission,
  onScroll,
  onScrolledAway,
  onPressVerse,
}) {
  const t = useTranslator();
  const size = useProfile(({fontSize}) => VERSE_SIZES[fontSize]);
  const rows = useMemo(() => listRows(mission), [mission]);
  const [openedAtRow] = useState(() => rowToOpenAt(readingOf(mission.id)));
  const rowReached = useRef(openedAtRow);

  function notePlace({viewableItems}) {
    if (viewableItems.length === 0) return;
    const indexes = viewableItems.map(({index}) => index);
    const row = Math.min(...indexes);
    const atLastVerse = Math.max(...indexes) >= rows.length - 2;
    rowReached.current = row;
    rememberPlace(mission.id, {row, atLastVerse});
    if (row >= openedAtRow + ROWS_TO_COUNT_AS_SCROLLING) {
      onScrolledAway();
    }
  }

  const renderRow = useCallback(
    ({item}) => {
      if (item.kind === 'verse') {
        return <VerseRow verse={item} size={size} onPress={onPressVerse} />;
      }
      if (item.kind === 'heading') {
        return (
          <Label role="heading" kind="title" style={styles.heading}>
            {formatChapter(t, item)}
          </Label>
        );
      }
      return (
        <Label kind="small" tone="muted" style={styles.end} testID="reader.end">
          {t('reader.end', mission)}
        </Label>
      );
    },
    [t, size, mission, onPressVerse],
  );

  return (
    <FlashList
      // A new size lays the list out afresh, from the verse reached.
      key={size}
      data={rows}
      renderItem={renderRow}
      keyExtractor={verseKey}
      getItemType={kindOf}
      initialScrollIndex={rowReached.current || undefined}
      overrideProps={FIRST_SCREENFUL}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={notePlace}
      onScroll={onScroll}
      testID="reader.verses"
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 16, paddingTop: 18, paddingBottom: 6},
  end: {padding: 30, textAlign: 'center'},
});
