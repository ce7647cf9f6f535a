const {stepTimer} = require('../../contract/timer');
const {Refusal} = require('../Refusal');
const {isOpen} = require('../rules/gate');
const {clampTime, isFresh, newSeconds} = require('../rules/readingTime');
const {localDay} = require('../rules/streak');
const calls = require('../sql/calls');
const progressRows = require('../sql/progress');
const records = require('../sql/records');
const {requireReader} = require('./access');
const {transact} = require('./transact');
const {progressIn, showProgress} = require('./views');

/** Adds to the user's own record, which outlives any room. */
function addToRecord({session}, event, {mission, step}) {
  const {userId, missionId, clientId, timeZone} = event;
  const ended = step.session;
  const finished = step.progress.state === 'finished';
  if (ended) {
    records.insertSession(session, {...ended, id: clientId, userId, missionId});
    records.addDay(session, {userId, day: localDay(ended.endedAt, timeZone)});
  }
  for (let offset = 0; finished && offset < mission.chapterCount; offset++) {
    records.addChapter(session, {
      userId,
      chapter: mission.firstChapter + offset,
    });
  }
  if (ended || finished) {
    records.addToTotals(session, {
      userId,
      seconds: ended ? newSeconds(ended, mission.otherSessions) : 0,
      missions: Number(finished),
    });
  }
}

function tellRoom(change, room, {userId, missionId}, {state, at}) {
  const member = room.members.find((one) => one.userId === userId);
  const isFirstStart = member.state === null;
  member.state = state;
  change.announce(room, {type: 'state_changed', missionId, userId, state});
  if (isFirstStart && isFresh(at, change.now)) {
    const nickname = room.callerNickname;
    const event = {type: 'reading_started', missionId, userId, nickname};
    change.notify(room, event, {fromId: userId});
  }
}

const answer = (outcome, progress, now) =>
  outcome === 'notRead'
    ? new Refusal('NOT_READ')
    : {progress: showProgress(progress, now), late: progress.late === 1};

/** `event` is `{userId, missionId, action, clientId, at?, timeZone?}`. */
const applyTimerEvent = (context, event) =>
  transact(context, async (change) => {
    const {session} = change;
    const {userId, missionId, action, clientId} = event;
    const call = {userId, kind: 'timer', clientId};
    const [room, mission] = await Promise.all([
      change.enter({userId, missionId}),
      progressRows.findForEvent(session, {...call, missionId}),
    ]);
    requireReader(room, mission);
    const {now} = change;
    if (mission.earlierOutcome)
      return answer(mission.earlierOutcome, mission, now);

    const at = clampTime(event.at ? Date.parse(event.at) : now, {
      earliest: mission.lastEventAt ?? mission.openedAt,
      now,
    });
    const step = stepTimer(progressIn(mission), action, at);
    // Also when it did nothing, or a second copy could act on a later state.
    calls.insert(session, {...call, result: step.outcome});
    if (step.outcome !== 'changed') return answer(step.outcome, mission, now);

    const {state} = step.progress;
    const progress = {
      ...step.progress,
      missionId,
      userId,
      lastEventAt: at,
      late: Number(state === 'finished' && !isOpen(mission)),
    };
    progressRows.save(session, progress);
    addToRecord(change, event, {mission, step});
    if (isOpen(mission) && room.callerState === 'active') {
      tellRoom(change, room, event, {state, at});
    }
    return answer(step.outcome, progress, now);
  });

module.exports = {applyTimerEvent};
