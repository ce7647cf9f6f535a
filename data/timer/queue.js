import {getTimeZone} from 'react-native-localize';
import uuid from 'react-native-uuid';
import {replay} from '../../logic/progress';
import {serverNow} from '../serverClock';
import {createStoredState} from '../storedState';
import {readingOf} from './readings';

/**
 * `events` are the timer events that the server does not have yet, in order.
 * `running` is the session on screen and the last moment it was seen there.
 */
export const useQueue = createStoredState('timerQueue', {
  events: [],
  running: null,
});

export const eventsOf = (events, missionId) =>
  events.filter(({mission}) => mission.id === missionId);

export const isCompleteQueued = ({events}, missionId) =>
  eventsOf(events, missionId).some(({action}) => action === 'complete');

const isReading = (events, mission) =>
  replay(readingOf(mission.id).progress, eventsOf(events, mission.id)).state ===
  'reading';

const newEvent = (mission, action, at) => ({
  mission,
  action,
  at,
  clientId: uuid.v4(),
  timeZone: getTimeZone(),
});

/** Resolves once the event is on disk. */
export function recordTimerEvent(mission, action) {
  const event = newEvent(mission, action, serverNow());
  const starts = action === 'start' || action === 'resume';
  return useQueue.commit(({events}) => ({
    events: [...events, event],
    running: starts ? {mission, seenAt: event.at} : null,
  }));
}

export function noteStillReading(mission) {
  const seenAt = serverNow();
  return useQueue.commit(({events}) =>
    isReading(events, mission) ? {running: {mission, seenAt}} : null,
  );
}

/**
 * Ends the session on screen, if there is one: `at` a given time or, after the
 * app was killed, when it was last seen.
 */
export const pauseRunningSession = (at) =>
  useQueue.commit(({events, running}) => {
    if (!running) return null;
    const pause = newEvent(running.mission, 'pause', at ?? running.seenAt);
    return {events: [...events, pause], running: null};
  });

export const removeFromQueue = ({clientId}) =>
  useQueue.commit(({events}) => ({
    events: events.filter((event) => event.clientId !== clientId),
  }));
