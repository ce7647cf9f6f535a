const {Refusal} = require('../Refusal');
const {isDue} = require('../rules/gate');

/** Thrown to have `settlingFirst` settle the room and try the request again. */
class DeadlineDue extends Error {
  constructor(roomId) {
    super('A deadline is due');
    this.roomId = roomId;
  }
}

function requireSettled(room, now) {
  if (room && isDue(room.mission, now)) throw new DeadlineDue(room.id);
}

/** To anyone who is not in it or removed from it, a room does not exist. */
const refusalFor = (room) =>
  new Refusal(room?.callerState === 'removed' ? 'REMOVED' : 'NOT_FOUND');

function requireMember(room) {
  if (room?.callerState !== 'active') throw refusalFor(room);
}

function requireHost(room, userId, deed) {
  requireMember(room);
  if (room.hostId !== userId) {
    throw new Refusal('NOT_ALLOWED', `Only the host may ${deed}`);
  }
}

/** Former members may still read what had opened before they went. */
function requireReader(room, mission) {
  const hadOpened =
    room?.callerState && mission.index <= room.callerLastMissionIndex;
  if (!hadOpened) requireMember(room);
}

module.exports = {
  DeadlineDue,
  requireSettled,
  requireMember,
  requireHost,
  requireReader,
};
