import {AppState} from 'react-native';
import {DAY, LIMITS, MINUTE} from '../../contract/limits';
import describeNotice from '../../logic/notifications/describeNotice';
import PushService from '../../logic/notifications/PushService';
import {filterValues} from '../../logic/records';
import {currentTranslator, myId} from '../account/profile';
import api from '../api/calls';
import {showToast} from '../messages';
import {loseRoomByRemoval} from '../rooms/refresh';
import {roomById} from '../rooms/store';
import {serverNow} from '../serverClock';
import {createStoredState} from '../storedState';
import {selectCanNotify, selectRefused, usePermission} from './permission';

const useNotices = createStoredState('notices', {cursor: null, shownAt: {}});

let watchedRoomId = null;

/** The room on screen shows its own opening, and needs no notification of it. */
export function watchRoom(roomId) {
  watchedRoomId = roomId;
  return () => {
    watchedRoomId = null;
  };
}

function isFirstTime({noticeId}) {
  const {shownAt} = useNotices.getState();
  if (noticeId in shownAt) return false;
  const now = serverNow();
  const stillKept = (at) => now - at < LIMITS.noticeMs + DAY;
  useNotices.update({
    shownAt: {...filterValues(shownAt, stillKept), [noticeId]: now},
  });
  return true;
}

function isWorthShowing({type, roomId, missionId, mission}) {
  if (type === 'member_removed') return true;
  const current = roomById(roomId)?.currentMission;
  if (type !== 'mission_opened') return missionId === current?.id;
  return roomId !== watchedRoomId && mission.index >= current?.index;
}

/** Without permission a notice shows in the app, so it waits for the app to be open. */
const mustWait = () =>
  selectRefused(usePermission.getState()) &&
  AppState.currentState === 'background';

// The member list already says who is reading.
const isOldStart = ({type, createdAt}) =>
  type === 'reading_started' && serverNow() - Date.parse(createdAt) > MINUTE;

async function present(notice) {
  const isRemoval = notice.type === 'member_removed';
  if (isRemoval && notice.userId !== myId()) return;
  if (mustWait() || !isFirstTime(notice)) return;
  if (isRemoval) {
    loseRoomByRemoval(notice.roomId, notice.roomName, notice.reason);
  }
  if (!isWorthShowing(notice)) return;

  const notification = describeNotice(currentTranslator(), notice);
  const permission = usePermission.getState();
  if (selectCanNotify(permission)) {
    await PushService.show(notification);
  } else if (permission.wanted && !isRemoval && !isOldStart(notice)) {
    showToast(`${notification.title} · ${notification.body}`);
  }
}

PushService.onReceive(present);

/** Fetches what happened while no socket was open. Rooms must be fresh first. */
export async function collectNotices() {
  while (!mustWait()) {
    const after = useNotices.getState().cursor;
    const {notices, cursor} = await api.listNotices(after);
    for (const notice of notices) await PushService.deliver(notice);
    if (cursor !== after) useNotices.update({cursor});
    if (notices.length === 0) return;
  }
}
