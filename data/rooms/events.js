import {myId} from '../account/profile';
import {refreshRoom} from './refresh';
import {dropRoom, keepRoom, roomById, useRooms} from './store';

// The frequent, simple changes. For any other the room is fetched again, so
// that the app never works out the gate for itself.
const CHANGES = {
  state_changed: ({members}, {userId, state}) => ({
    members: members.map((member) =>
      member.userId === userId ? {...member, state} : member,
    ),
  }),
  member_joined: ({members}, {member}) => ({members: [...members, member]}),
  meditation_changed: () => ({}),
};

export async function applyRoomEvent(event) {
  const {type, roomId, version, userId} = event;
  const room = roomById(roomId);
  if (version <= room?.version) return;

  // An event about this user may come from their other device, and lacks the
  // seconds read, so it too is fetched.
  const aboutMe = userId === myId();
  if (type === 'member_left' && aboutMe) {
    dropRoom(roomId);
  } else if (CHANGES[type] && !aboutMe && room?.version === version - 1) {
    keepRoom({...room, ...CHANGES[type](room, event), version});
  } else {
    await refreshRoom(roomId);
  }
}

/** Catches a room whose last event was lost, which no later gap would reveal. */
export function checkVersions(versions) {
  const behind = Object.keys(versions).filter(
    (roomId) => versions[roomId] > (roomById(roomId)?.version ?? -1),
  );
  const unlisted = Object.values(useRooms.getState().byId)
    .filter(({id, status}) => status === 'active' && !(id in versions))
    .map(({id}) => id);
  return Promise.all([...behind, ...unlisted].map(refreshRoom));
}
