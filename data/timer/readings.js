import {DAY} from '../../contract/limits';
import {NOT_STARTED} from '../../contract/timer';
import {fromWire, isFurther} from '../../logic/progress';
import {filterValues} from '../../logic/records';
import {createStoredState} from '../storedState';

const KEEP_MS = 90 * DAY;
const UNREAD = {progress: NOT_STARTED, row: 0, sawLastVerse: false};

/** By mission: the progress that the server has confirmed, and the place reached. */
export const useReadings = createStoredState('readings', {byMission: {}});

export const selectReading = (state, missionId) =>
  state.byMission[missionId] ?? UNREAD;

export const readingOf = (missionId) =>
  selectReading(useReadings.getState(), missionId);

const changeReading = (roomId, missionId, describe) => (state) => {
  const now = Date.now();
  const reading = selectReading(state, missionId);
  return {
    byMission: {
      ...filterValues(state.byMission, ({usedAt}) => now - usedAt < KEEP_MS),
      [missionId]: {...reading, ...describe(reading), roomId, usedAt: now},
    },
  };
};

/** Answers can overtake each other, so progress only ever moves forward. */
export function rememberProgress(roomId, missionId, wireProgress) {
  const progress = fromWire(wireProgress);
  if (isFurther(progress, readingOf(missionId).progress)) {
    useReadings.update(changeReading(roomId, missionId, () => ({progress})));
  }
}

export const rememberPlace = (roomId, missionId, {row, atLastVerse}) =>
  useReadings.update(
    changeReading(roomId, missionId, ({sawLastVerse}) => ({
      row,
      sawLastVerse: sawLastVerse || atLastVerse,
    })),
  );

export const forgetReadings = (roomId) =>
  useReadings.update(({byMission}) => ({
    byMission: filterValues(byMission, (reading) => reading.roomId !== roomId),
  }));
