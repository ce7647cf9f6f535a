import {SECOND} from '../contract/limits';
import {isRunning, stepTimer} from '../contract/timer';

/** Progress as the server sends it, with its time in milliseconds. */
export const fromWire = ({lastStartedAt, ...progress}) => ({
  ...progress,
  lastStartedAt: lastStartedAt && Date.parse(lastStartedAt),
});

/** Whether `a` comes after `b`. Every timer event moves one of these up. */
export const isFurther = (a, b) =>
  (Number(a.state === 'finished') - Number(b.state === 'finished') ||
    a.activeSeconds - b.activeSeconds ||
    (a.lastStartedAt ?? 0) - (b.lastStartedAt ?? 0)) > 0;

/** What the server will hold once it has the queued `events`. */
export const replay = (progress, events) =>
  events.reduce(
    (sofar, {action, at}) => stepTimer(sofar, action, at).progress,
    progress,
  );

export const secondsRead = (progress, now) =>
  progress.activeSeconds +
  (isRunning(progress, now)
    ? Math.max(0, Math.floor((now - progress.lastStartedAt) / SECOND))
    : 0);
