const {z} = require('zod');
const {id, time, ...shapes} = require('./shapes');

const event = (type, fields) =>
  z.object({type: z.literal(type), roomId: id, ...fields});

const roomEvent = (type, fields) => event(type, {version: z.int(), ...fields});

// An event that is also kept as a notice holds these, on the socket too.
const noticeFields = {noticeId: id, roomName: z.string(), createdAt: time};

const missionOpened = roomEvent('mission_opened', {
  mission: shapes.mission,
  lockedMissionCount: z.int(),
  reason: shapes.closeReason,
  ...noticeFields,
});

const memberRemoved = roomEvent('member_removed', {
  userId: id,
  reason: z.enum(['host', 'misses']),
  ...noticeFields,
});

const readingStarted = event('reading_started', {
  missionId: id,
  userId: id,
  nickname: z.string(),
  ...noticeFields,
});

const encouragement = event('encouragement', {
  missionId: id,
  fromId: id,
  nickname: z.string(),
  ...noticeFields,
});

const notice = z.discriminatedUnion('type', [
  missionOpened,
  memberRemoved,
  readingStarted,
  encouragement,
]);

const socketEvent = z.discriminatedUnion('type', [
  ...notice.options,
  roomEvent('member_joined', {member: shapes.member}),
  roomEvent('member_left', {userId: id}),
  roomEvent('state_changed', {
    missionId: id,
    userId: id,
    state: shapes.readingState,
  }),
  roomEvent('mission_missed', {missionId: id, userIds: z.array(id)}),
  roomEvent('room_changed'),
  roomEvent('meditation_changed', {missionId: id}),
  z.object({
    type: z.literal('heartbeat'),
    versions: z.record(id, z.int()).describe('By room id'),
  }),
]);

module.exports = {notice, socketEvent};
