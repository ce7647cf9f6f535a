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
import {markSeen, useRooms} from '../../data/rooms/store';
import {useServerNow} from '../../data/serverClock';
import {recordTimerEvent} from '../../data/timer/queue';
import {selectReading, useReadings} from '../../data/timer/readings';
import useMyProgress from '../../data/timer/useMyProgress';
import {
  formatClock,
  formatDeadline,
  formatReadingTime,
} from '../../logic/localization/times';
import useTranslator from '../../logic/localization/useTranslator';
import {secondsRead} from '../../logic/progress';
import useAction from '../../logic/useAction';
import {SPACE} from '../../styles/metrics';
import {themedStyles} from '../../styles/theming';
import useLeaveGuard from '../parts/useLeaveGuard';
import useAutoPause from './useAutoPause';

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
  const {roomId, mission} = target;
  const {progress, state} = useMyProgress(mission.id);
  const sawLastVerse = useReadings(
    (readings) => selectReading(readings, mission.id).sawLastVerse,
  );
  const isCurrent = useRooms(
    ({byId}) => byId[roomId]?.currentMission?.id === mission.id,
  );
  const movesOnAlone = useRooms(
    ({byId, seen}) =>
      isCurrent &&
      byId[roomId]?.members.length === 1 &&
      !seen[roomId].warnedAlone,
  );
  const [idled, setIdled] = useState(false);
  const [askedToStart, setAskedToStart] = useState(false);
  const [askingAlone, setAskingAlone] = useState(false);

  const next = NEXT_ACTION[state];
  const ready = sawLastVerse && (state === 'reading' || state === 'paused');
  const guard = useLeaveGuard(ready);
  useAutoPause({
    target,
    running: state === 'reading',
    idleClock,
    onIdle: () => setIdled(true),
  });

  async function complete() {
    await recordTimerEvent(target, 'complete');
    if (movesOnAlone) markSeen(roomId, {warnedAlone: true});
    guard.leave();
  }

  const step = useAction(async (action) => {
    setIdled(false);
    await (action === 'complete'
      ? complete()
      : recordTimerEvent(target, action));
  });

  const hint = t(`reader.hints.${pickHint({state, ready, idled, isCurrent})}`, {
    deadline: formatDeadline(t, mission.deadlineAt),
  });

  return (
    <View style={[styles.bar, {paddingBottom: Math.max(bottom, SPACE)}]}>
      <Spread>
        <Elapsed progress={progress} />
        <Label role="status" aria-live="polite" testID="reader.hint">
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
            kind={state === 'notStarted' ? 'filled' : 'light'}
            icon={next.icon}
            label={t(`reader.${next.action}`)}
            onPress={() => step.run(next.action)}
            testID={`reader.${next.action}`}
          />
          <Button
            icon="check"
            label={t('reader.complete')}
            accessibilityHint={hint}
            disabled={!ready}
            onPress={() =>
              movesOnAlone ? setAskingAlone(true) : step.run('complete')
            }
            testID="reader.complete"
          />
        </ButtonRow>
      ) : null}
      {scrolled && isCurrent && state === 'notStarted' && !askedToStart ? (
        <ConfirmPopup
          title={t('reader.askStartTitle')}
          lines={[t('reader.askStart')]}
          confirmLabel={t('reader.start')}
          onConfirm={() => recordTimerEvent(target, 'start')}
          onClose={() => setAskedToStart(true)}
          other={{label: t('reader.justLook')}}
          testID="reader.askStart"
        />
      ) : null}
      {askingAlone ? (
        <ConfirmPopup
          title={t('reader.aloneTitle')}
          lines={[t('reader.alone')]}
          confirmLabel={t('reader.complete')}
          onConfirm={complete}
          onClose={() => setAskingAlone(false)}
          testID="reader.askAlone"
        />
      ) : null}
      {guard.asking ? (
        <ConfirmPopup
          title={t('reader.askCompleteTitle')}
          lines={[t('reader.askComplete'), movesOnAlone && t('reader.alone')]}
          confirmLabel={t('reader.complete')}
          onConfirm={complete}
          onClose={guard.stay}
          other={{label: t('reader.leaveAnyway'), onPress: guard.leave}}
          testID="reader.askComplete"
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  bar: {padding: SPACE, gap: 8, backgroundColor: theme.bar},
  digits: {fontVariant: ['tabular-nums']},
}));
