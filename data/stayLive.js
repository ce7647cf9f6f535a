import {AppState} from 'react-native';
import {SECOND} from '../contract/limits';
import backoff from '../logic/backoff';
import PushService from '../logic/notifications/PushService';
import {refreshStats} from './account/stats';
import {useConnection} from './api/client';
import keepSocketOpen from './api/socket';
import {reportCrash} from './device/crashReports';
import {onNetworkReturn} from './device/network';
import {checkPermission} from './notifications/permission';
import {keepRemindersScheduled} from './notifications/reminders';
import {applyRoomEvent, checkVersions} from './rooms/events';
import {sync, useSync} from './sync';
import {deliverQueue} from './timer/delivery';
import {useQueue} from './timer/queue';

async function handleEvent(event) {
  if (event.type === 'heartbeat') return checkVersions(event.versions);
  // A notice is judged against the room, so the room goes first.
  if ('version' in event) await applyRoomEvent(event);
  if ('noticeId' in event) await PushService.deliver(event);
}

function sendNewTimerEvents() {
  return useQueue.subscribe(({events}, before) => {
    if (events.length > before.events.length) {
      deliverQueue()
        .then(refreshStats)
        .catch((failure) => useSync.setState({failure}));
    }
  });
}

function retryAfterFailures() {
  let timer = null;
  let failures = 0;
  function plan() {
    const {busy, failure} = useSync.getState();
    clearTimeout(timer);
    if (busy) return;
    if (!failure && useConnection.getState().reachable) {
      failures = 0;
      return;
    }
    const wait = failure?.retryAfter * SECOND || backoff(failures++);
    timer = setTimeout(sync, wait);
  }
  const stopSync = useSync.subscribe(plan);
  const stopConnection = useConnection.subscribe(({reachable}, before) => {
    if (reachable !== before.reachable) plan();
  });
  return () => {
    clearTimeout(timer);
    stopSync();
    stopConnection();
  };
}

/** Keeps the device and the server in step. Returns a function that stops. */
export default function stayLive() {
  const socket = keepSocketOpen(useConnection.getState().token, {
    onEvent: (event) => handleEvent(event).catch(sync),
    onGap: sync,
  });

  // The old socket may have died without a word, so it is not waited for.
  function catchUp() {
    socket.reopen();
    sync();
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    catchUp();
    checkPermission().catch(reportCrash);
  });

  const stops = [
    socket.close,
    () => appState.remove(),
    onNetworkReturn(catchUp),
    sendNewTimerEvents(),
    retryAfterFailures(),
    keepRemindersScheduled(),
  ];
  sync();
  checkPermission().catch(reportCrash);
  return () => stops.forEach((stop) => stop());
}
