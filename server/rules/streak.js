const {DAY} = require('../../contract/limits');

const formats = new Map();

/** A zone that is not known counts as UTC, so that no event is lost over it. */
function dateFormatIn(timeZone) {
  const key = timeZone.toLowerCase();
  try {
    if (!formats.has(key)) {
      const fields = {year: 'numeric', month: '2-digit', day: '2-digit'};
      formats.set(key, new Intl.DateTimeFormat('en-US', {...fields, timeZone}));
    }
    return formats.get(key);
  } catch {
    return dateFormatIn('UTC');
  }
}

/** The date on the wall at that time, as YYYY-MM-DD. */
function localDay(time, timeZone = 'UTC') {
  const [month, day, year] = dateFormatIn(timeZone).format(time).split('/');
  return `${year}-${month}-${day}`;
}

const dayNumber = (day) => Date.parse(day) / DAY;

/** `days` ascend. After a flight west, the last may be later than `today`. */
function countStreaks(days, today) {
  let run = 0;
  let longestStreak = 0;
  let previous = -Infinity;
  for (const day of days.map(dayNumber)) {
    run = day === previous + 1 ? run + 1 : 1;
    longestStreak = Math.max(longestStreak, run);
    previous = day;
  }
  const unbroken = dayNumber(today) - previous <= 1;
  return {currentStreak: unbroken ? run : 0, longestStreak};
}

module.exports = {localDay, countStreaks};
