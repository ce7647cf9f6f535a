const {LIMITS, MINUTE, SECOND} = require('../../contract/limits');

const FRESH_START_MS = 5 * MINUTE;

/** A phone's time is believed only between what came before and now. */
const clampTime = (claimed, {earliest, now}) =>
  Math.min(Math.max(claimed, earliest), now);

/** A Start that waited in an offline queue is no news to the others. */
const isFresh = (at, now) => now - at <= FRESH_START_MS;

const countedUntil = ({startedAt, endedAt}) =>
  Math.min(endedAt, startedAt + LIMITS.sessionMs);

/** A session's seconds, less those that the user's other sessions counted. */
function newSeconds(session, others) {
  const end = countedUntil(session);
  let reached = session.startedAt;
  let sharedMs = 0;
  for (const other of others.toSorted((a, b) => a.startedAt - b.startedAt)) {
    const from = Math.max(other.startedAt, reached);
    const until = Math.min(countedUntil(other), end);
    if (until > from) {
      sharedMs += until - from;
      reached = until;
    }
  }
  return session.seconds - Math.round(sharedMs / SECOND);
}

module.exports = {clampTime, isFresh, newSeconds};
