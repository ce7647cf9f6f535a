// From rows to the contract's shapes.

const {inviteUrl} = require('../../contract/invitation');
const {CHAPTERS} = require('../../contract/places');
const {NOT_STARTED, isRunning, shownState} = require('../../contract/timer');
const {isOpen} = require('../rules/gate');

const showTime = (time) =>
  time === null ? null : new Date(time).toISOString();

/** A row that has no progress joined to it is someone yet to start. */
const progressIn = (row) => (row.state === null ? NOT_STARTED : row);

function showProgress(row, now) {
  const progress = progressIn(row);
  return {
    state: shownState(progress, now),
    activeSeconds: progress.activeSeconds,
    lastStartedAt: isRunning(progress, now)
      ? showTime(progress.lastStartedAt)
      : null,
  };
}

const showMission = (mission) => ({
  id: mission.id,
  index: mission.index,
  chapters: CHAPTERS.slice(
    mission.firstChapter,
    mission.firstChapter + mission.chapterCount,
  ),
  openedAt: showTime(mission.openedAt),
  deadlineAt: showTime(mission.deadlineAt),
  closedAt: showTime(mission.closedAt),
  closeReason: mission.closeReason,
});

/** A completed room shows who finished its last mission in time. */
function memberState(member, mission, now) {
  if (isOpen(mission)) return shownState(progressIn(member), now);
  return member.state === 'finished' && !member.late
    ? 'finished'
    : 'notStarted';
}

const showMember = (member, mission, now) => ({
  userId: member.userId,
  nickname: member.nickname,
  joinedAt: showTime(member.joinedAt),
  missCount: member.missCount,
  state: memberState(member, mission, now),
  missedLast:
    member.lastMissedIndex === mission.index - (isOpen(mission) ? 1 : 0),
});

function showRoom(room, {userId, now, publicUrl}) {
  const {mission, members} = room;
  const active = isOpen(mission);
  const previous = active ? room.missionBefore : mission;
  const me = members.find((member) => member.userId === userId);
  return {
    id: room.id,
    name: room.name,
    code: room.code,
    inviteUrl: inviteUrl(publicUrl, room.code),
    hostId: room.hostId,
    rangeStart: CHAPTERS[room.firstChapter],
    rangeEnd: CHAPTERS[room.lastChapter],
    status: active ? 'active' : 'completed',
    version: room.version,
    serverTime: showTime(now),
    currentMission: active ? showMission(mission) : null,
    previousMission: previous && showMission(previous),
    lockedMissionCount: room.lockedMissionCount,
    members: members.map((member) => showMember(member, mission, now)),
    myProgress: active ? showProgress(me, now) : null,
    encouragedIds: active ? room.encouraged.map(({toId}) => toId) : [],
  };
}

const showMeditation = ({book, chapter, verse, ...meditation}) => ({
  ...meditation,
  verseRef: book === null ? null : {book, chapter, verse},
  createdAt: showTime(meditation.createdAt),
  editedAt: showTime(meditation.editedAt),
});

module.exports = {
  progressIn,
  showTime,
  showProgress,
  showMission,
  showMember,
  showRoom,
  showMeditation,
};
