import {useEffect} from 'react';
import Button from '../../components/buttons/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import Pending from '../../components/Pending';
import {refreshRoom} from '../../data/rooms/refresh';
import {useRoom} from '../../data/rooms/store';
import useTranslator from '../../logic/localization/useTranslator';
import useAction from '../../logic/useAction';

function NoRoom({roomId, navigation}) {
  const t = useTranslator();
  const {run: load, busy, failure} = useAction(() => refreshRoom(roomId));
  const goHome = () =>
    navigation.navigate(
      'Tabs',
      {screen: 'home', params: {screen: 'Home', pop: true}},
      {pop: true},
    );

  // A tapped notification can name a room that this device has yet to fetch.
  useEffect(() => {
    load();
  }, [load]);

  return (
    <Page title={t('app.name')} onBack={goHome} testID="noRoom">
      {busy || failure ? (
        <Pending failure={failure} onRetry={load} testID="noRoom" />
      ) : (
        <EmptyState
          icon="meeting-room"
          title={t('noRoom.title')}
          text={t('announcements.removed.kept')}>
          <Button
            label={t('noRoom.home')}
            onPress={goHome}
            testID="noRoom.home"
          />
        </EmptyState>
      )}
    </Page>
  );
}

/** Gives a page its `room`, and takes the page away when the room goes. */
export default function withRoom(RoomPage) {
  return function PageWithRoom({route, navigation}) {
    const {roomId, ...params} = route.params;
    const room = useRoom(roomId);
    if (!room) return <NoRoom roomId={roomId} navigation={navigation} />;
    return <RoomPage room={room} navigation={navigation} {...params} />;
  };
}
