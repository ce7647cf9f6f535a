import {MINUTE, SECOND} from '../../contract/limits';

const twoDigits = (number) => String(number).padStart(2, '0');

const split = (seconds) => ({
  hours: Math.floor(seconds / 3600),
  minutes: Math.floor(seconds / 60) % 60,
  seconds: seconds % 60,
});

/** "04:12", or "47:59:58" from an hour up. */
export function formatClock(totalSeconds) {
  const {hours, minutes, seconds} = split(totalSeconds);
  return [...(hours ? [hours] : []), minutes, seconds].map(twoDigits).join(':');
}

/** "1 d 20 h", "3 h", "12 min". Never more than is really left. */
export function formatTimeLeft(t, ms) {
  const {hours, minutes} = split(Math.floor(ms / SECOND));
  const days = Math.floor(hours / 24);
  if (days) {
    const key = hours % 24 ? 'time.daysHours' : 'time.days';
    return t(key, {days, hours: hours % 24});
  }
  if (hours) return t('time.hours', {hours});
  return minutes > 0 ? t('time.minutes', {minutes}) : t('time.underMinute');
}

export const formatWait = (t, seconds) =>
  t('time.waitMinutes', {count: Math.ceil((seconds * SECOND) / MINUTE)});

/** "2 h 5 min", "1 min 30 s". */
export function formatReadingTime(t, totalSeconds) {
  const parts = split(totalSeconds);
  if (parts.hours) return t('time.hoursMinutes', parts);
  return t(parts.minutes ? 'time.minutesSeconds' : 'time.seconds', parts);
}

const formatHour = (t, date) =>
  t(date.getHours() < 12 ? 'time.morning' : 'time.afternoon', {
    hour24: twoDigits(date.getHours()),
    hour12: date.getHours() % 12 || 12,
    minute: twoDigits(date.getMinutes()),
  });

/** "Wed 21:00", "수요일 오후 9:00", in the phone's zone. */
export function formatDeadline(t, time) {
  const date = new Date(time);
  return `${t('time.weekdays')[date.getDay()]} ${formatHour(t, date)}`;
}

/** "Jan 6", "1월 6일". */
export function formatDay(t, time) {
  const date = new Date(time);
  return t('time.day', {
    month: t('time.months')[date.getMonth()],
    day: date.getDate(),
  });
}

export const formatMoment = (t, time) =>
  `${formatDay(t, time)} ${formatHour(t, new Date(time))}`;

/** The last `count` local days, oldest first, each with its "2027-01-06" key. */
export function recentDays(now, count) {
  const today = new Date(now);
  return Array.from({length: count}, (_, index) => {
    const date = new Date(
      today.getFullYear(),
      today.getMonth(),
      today.getDate() - (count - 1 - index),
    );
    const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
    return {date, key: parts.map(twoDigits).join('-')};
  });
}
