import {useState} from 'react';
import {View} from 'react-native';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Popup from '../../components/popups/Popup';
import TextScaleLimit from '../../components/text/TextScaleLimit';
import {hasBibleText} from '../../data/bible';
import {quoteInDraft} from '../../data/meditations';
import {formatMission} from '../../logic/localization/references';
import useTranslator from '../../logic/localization/useTranslator';
import {SPACE} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';
import LookControls from '../parts/LookControls';
import StaleBanner from '../parts/StaleBanner';
import ClosedBanner from './ClosedBanner';
import TimerBar from './TimerBar';
import useIdleClock from './useIdleClock';
import VerseList from './VerseList';
import VerseSheet from './VerseSheet';

// It holds its own copy of the mission, so it outlasts the mission's closing
// and even the loss of the room.
export default function Reader({route, navigation}) {
  const t = useTranslator();
  const styles = useStyles();
  const target = route.params;
  const idleClock = useIdleClock();
  const [choosingLook, setChoosingLook] = useState(false);
  const [verse, setVerse] = useState(null);
  const [scrolled, setScrolled] = useState(false);
  const page = {
    title: formatMission(t, target.mission),
    onBack: navigation.goBack,
    testID: 'reader',
  };

  if (!hasBibleText()) {
    return (
      <Page {...page}>
        <EmptyState
          icon="menu-book"
          title={t('reader.noText')}
          text={t('reader.noTextAdvice')}
          testID="reader.noText"
        />
      </Page>
    );
  }

  function quote(quoted) {
    quoteInDraft(target.mission.id, quoted);
    navigation.navigate('Meditations', {...target, composing: true});
  }

  return (
    <View
      style={styles.fill}
      onPointerDown={idleClock.touch}
      onTouchStart={idleClock.touch}>
      <Page
        list
        {...page}
        action={{
          icon: 'format-size',
          label: t('look.title'),
          onPress: () => setChoosingLook(true),
          testID: 'reader.look',
        }}
        footer={
          <TimerBar target={target} idleClock={idleClock} scrolled={scrolled} />
        }>
        <View style={styles.paper}>
          <TextScaleLimit>
            <StaleBanner style={styles.banner} testID="reader.stale" />
            <ClosedBanner target={target} />
          </TextScaleLimit>
          <VerseList
            mission={target.mission}
            onScroll={idleClock.touch}
            onScrolledAway={() => setScrolled(true)}
            onPressVerse={setVerse}
          />
        </View>
      </Page>
      {verse ? (
        <VerseSheet
          verse={verse}
          missionId={target.mission.id}
          onQuote={quote}
          onClose={() => setVerse(null)}
        />
      ) : null}
      {choosingLook ? (
        <Popup
          title={t('look.title')}
          onClose={() => setChoosingLook(false)}
          testID="look">
          <LookControls testID="look" />
        </Popup>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  fill: {flex: 1},
  paper: {flex: 1, backgroundColor: theme.card},
  banner: {margin: SPACE, marginBottom: 0},
}));
