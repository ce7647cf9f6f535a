import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/buttons/Button';
import ButtonRow from '../../components/buttons/ButtonRow';
import Card from '../../components/Card';
import ConfirmPopup from '../../components/popups/ConfirmPopup';
import Spread from '../../components/Spread';
import FailureText from '../../components/text/FailureText';
import Label from '../../components/text/Label';
import TextScaleLimit from '../../components/text/TextScaleLimit';
import {useServerNow} from '../../data/serverClock';
import {
  formatClock,
  formatDeadline,
  formatReadingTime,
} from '../../logic/localization/times';
import useTranslator from '../../logic/localization/useTranslator';
import {secondsRead} from '../../logic/progress';
import useAction from '../../logic/useAction';
import useAnnounce from '../../logic/useAnnounce';
import {SPACE} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';
import ReaderQuestions from './ReaderQuestions';
import useReadingTimer from './useReadingTimer';

const NEXT_ACTION = {
  notStarted: {action: 'start', icon: 'play-arrow'},
  reading: {action: 'pause', icon: 'pause'},
  paused: {action: 'resume', icon: 'play-arrow'},
};

function Elapsed({progress}) {
  const t = useTranslator();
  const styles = useStyles();
  const seconds = secondsRead(
    progress,
    useServerNow(progress.state === 'reading'),
  );
  return (
    <Label
      kind="title"
      aria-label={formatReadingTime(t, seconds)}
      style={styles.digits}
      testID="reader.elapsed">
      {formatClock(seconds)}
    </Label>
  );
}

function pickHint({state, ready, idled, isCurrent}) {
  if (state === 'willSync') return isCurrent ? 'willSync' : 'willSyncLate';
  if (state === 'finished' || state === 'notStarted') return state;
  if (state === 'paused' && idled) return 'idled';
  return ready ? 'ready' : 'readOn';
}

export default function TimerBar({target, idleClock, scrolled}) {
  const t = useTranslator();
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const timer = useReadingTimer(target, idleClock);
  const step = useAction(timer.send);
  const [askingAlone, setAskingAlone] = useState(false);
  const next = NEXT_ACTION[timer.state];
  const hint = t(`reader.hints.${pickHint(timer)}`, {
    deadline: formatDeadline(t, target.mission.deadlineAt),
  });
  useAnnounce(hint);

  return (
    <View style={[styles.bar, {paddingBottom: Math.max(bottom, SPACE)}]}>
      <TextScaleLimit>
        <Spread>
          <Elapsed progress={timer.progress} />
          <Label role="status" testID="reader.hint">
            {hint}
          </Label>
        </Spread>
        {step.failure ? (
          <Card>
            <FailureText failure={step.failure} testID="reader.failure" />
          </Card>
        ) : null}
        {next ? (
          <ButtonRow>
            <Button
              kind={timer.state === 'notStarted' ? 'filled' : 'light'}
              icon={next.icon}
              label={t(`reader.${next.action}`)}
              onPress={() => step.run(next.action)}
              testID={`reader.${next.action}`}
            />
            <Button
              icon="check"
              label={t('reader.complete')}
              accessibilityHint={hint}
              disabled={!timer.ready}
              onPress={() =>
                timer.movesOnAlone ? setAskingAlone(true) : step.run('complete')
              }
              testID="reader.complete"
            />
          </ButtonRow>
        ) : null}
      </TextScaleLimit>
      <ReaderQuestions timer={timer} scrolled={scrolled} />
      {askingAlone ? (
        <ConfirmPopup
          title={t('reader.aloneTitle')}
          lines={[t('reader.alone')]}
          confirmLabel={t('reader.complete')}
          onConfirm={() => timer.send('complete')}
          onClose={() => setAskingAlone(false)}
          testID="reader.askAlone"
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {padding: SPACE, gap: 8, backgroundColor: theme.bar},
  digits: {fontVariant: ['tabular-nums']},
}));
