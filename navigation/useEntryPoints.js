import {useEffect} from 'react';
import {setInvitation, useInvitation} from '../data/invitation';
import PushService from '../logic/notifications/PushService';

/** Shows one page on top of Home, whatever was on screen. */
function openFromOutside(navigation, name, params) {
  const home = {routes: [{name: 'Home'}, {name, params}]};
  const tabs = {routes: [{name: 'home', state: home}]};
  navigation.resetRoot({routes: [{name: 'Tabs', state: tabs}]});
}

/** Follows invitation links and tapped notifications, once `navigation` is given. */
export default function useEntryPoints(navigation) {
  const invitation = useInvitation((state) => state.invitation);

  useEffect(() => {
    if (!navigation || !invitation) return;
    setInvitation(null);
    openFromOutside(navigation, 'Join', invitation);
  }, [navigation, invitation]);

  useEffect(() => {
    if (!navigation) return undefined;
    return PushService.onOpen((roomId) =>
      openFromOutside(navigation, 'Room', {roomId}),
    );
  }, [navigation]);
}
