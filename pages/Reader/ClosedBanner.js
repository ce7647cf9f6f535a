import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Banner from '../../components/Banner';
import {useRoom} from '../../data/rooms/store';
import {selectReading, useReadings} from '../../data/timer/readings';
import useTranslator from '../../logic/localization/useTranslator';
import {SPACE} from '../../styles/metrics';

function describeClosing(t, room) {
  if (!room.currentMission) return t('completed.title');
  return t(`opening.${room.previousMission.closeReason}`, room.currentMission);
}

/** Tells the reader that this mission is closed, or closes as they read. */
export default function ClosedBanner({target: {roomId, mission}}) {
  const t = useTranslator();
  const room = useRoom(roomId);
  const isOpen = room?.currentMission?.id === mission.id;
  const [wasOpen] = useState(isOpen);
  const [dismissed, setDismissed] = useState(false);
  const finished = useReadings(
    (state) => selectReading(state, mission.id).progress.state === 'finished',
  );
  if (isOpen || dismissed || (finished && !wasOpen)) return null;

  return (
    <View style={styles.margin}>
      <Banner
        look="filled"
        icon={wasOpen ? 'lock-open' : 'history'}
        title={wasOpen && room ? describeClosing(t, room) : t('reader.closed')}
        lines={[!finished && t('reader.stillCounts')]}
        onDismiss={() => setDismissed(true)}
        testID="reader.closed"
      />
    </View>
  );
}

const styles = StyleSheet.create({margin: {margin: SPACE, marginBottom: 0}});
