const memberships = require('../sql/memberships');

// The member hears of their own departure, and nothing of the room after it.
function endMembership({session}, room, userId, state) {
  room.members = room.members.filter((member) => member.userId !== userId);
  memberships.end(session, {
    roomId: room.id,
    userId,
    state,
    lastMissionIndex: room.missionIndex,
  });
}

function releaseMember(change, room, userId) {
  change.announce(room, {type: 'member_left', userId});
  endMembership(change, room, userId, 'left');
}

function dismissMember(change, room, userId, reason) {
  const event = {type: 'member_removed', userId, reason};
  change.announceAndKeep(room, event, {toId: userId});
  endMembership(change, room, userId, 'removed');
}

module.exports = {releaseMember, dismissMember};
