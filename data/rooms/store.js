import {withoutKey} from '../../logic/records';
import {firstSight} from '../../logic/roomNews';
import {myId} from '../account/profile';
import {createStoredState} from '../storedState';
import {rememberProgress} from '../timer/readings';

/** The rooms as last known, and what this member has `seen` of each. */
export const useRooms = createStoredState('rooms', {
  byId: {},
  seen: {},
  listed: false,
});

export const roomById = (roomId) => useRooms.getState().byId[roomId];

export const useRoom = (roomId) => useRooms((state) => state.byId[roomId]);

export const useSeen = (roomId) => useRooms((state) => state.seen[roomId]);

/** Never lets an older version replace a newer one. */
export function keepRoom(room) {
  if (room.version < roomById(room.id)?.version) return;
  if (room.currentMission) {
    rememberProgress(room.currentMission.id, room.myProgress);
  }
  useRooms.update(({byId, seen}) => ({
    byId: {...byId, [room.id]: room},
    seen: {...seen, [room.id]: seen[room.id] ?? firstSight(room, myId())},
  }));
}

const dropCounts = new Map();

export function dropRoom(roomId) {
  dropCounts.set(roomId, (dropCounts.get(roomId) ?? 0) + 1);
  useRooms.update(({byId, seen}) => ({
    byId: withoutKey(byId, roomId),
    seen: withoutKey(seen, roomId),
  }));
}

/**
 * Call before a request. The function it gives keeps a room from the answer,
 * unless that room was dropped meanwhile and the answer would bring it back.
 */
export function expectRooms() {
  const before = new Map(dropCounts);
  return (room) => {
    if (before.get(room.id) === dropCounts.get(room.id)) keepRoom(room);
  };
}

export const markSeen = (roomId, change) =>
  useRooms.update(({seen}) =>
    seen[roomId]
      ? {seen: {...seen, [roomId]: {...seen[roomId], ...change}}}
      : {},
  );
