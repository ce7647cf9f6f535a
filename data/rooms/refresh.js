import coalesce from '../../logic/coalesce';
import api from '../api/calls';
import {unlessGone} from '../api/client';
import {announce, isAnnounced} from '../messages';
import {dropRoom, expectRooms, roomById, useRooms} from './store';

/**
 * A removal is learnt twice: from a refusal, and from a notice with its `reason`.
 * The second improves the message, unless that has been dismissed.
 */
export function loseRoomByRemoval(roomId, roomName, reason = 'unknown') {
  const id = `removed.${roomId}`;
  if (!roomById(roomId) && !isAnnounced(id)) return;
  dropRoom(roomId);
  announce({id, kind: 'removed', roomName, reason});
}

async function fetchRoom(roomId) {
  const keep = expectRooms();
  try {
    keep((await api.getRoom(roomId)).room);
  } catch (failure) {
    unlessGone(failure);
    const known = roomById(roomId);
    if (!known) return;
    if (failure.code === 'REMOVED') loseRoomByRemoval(roomId, known.name);
    else dropRoom(roomId);
  }
}

const refreshers = new Map();

export function refreshRoom(roomId) {
  if (!refreshers.has(roomId)) {
    refreshers.set(
      roomId,
      coalesce(() => fetchRoom(roomId)),
    );
  }
  return refreshers.get(roomId)();
}

export async function refreshRooms() {
  const unlisted = new Set(Object.keys(useRooms.getState().byId));
  let cursor;
  do {
    const keep = expectRooms();
    const page = await api.listRooms(cursor);
    for (const room of page.rooms) {
      keep(room);
      unlisted.delete(room.id);
    }
    cursor = page.nextCursor;
  } while (cursor);
  // Asking for each tells a removal from a leave on another device.
  await Promise.all([...unlisted].map(refreshRoom));
  useRooms.update({listed: true});
}
