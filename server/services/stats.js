const {CHAPTERS} = require('../../contract/places');
const {Refusal} = require('../Refusal');
const {countStreaks, localDay} = require('../rules/streak');
const records = require('../sql/records');

async function getStats({database, now}, {userId, timeZone}) {
  const record = await records.find(database, {userId});
  if (!record) throw new Refusal('SESSION_EXPIRED');
  const readDays = record.days.map(({day}) => day);
  return {
    totalSeconds: record.totalSeconds,
    completedMissions: record.completedMissions,
    ...countStreaks(readDays, localDay(now(), timeZone)),
    lastReadDate: readDays.at(-1) ?? null,
    readChapters: record.chapters.map(({chapter}) => CHAPTERS[chapter]),
    readDays,
  };
}

module.exports = {getStats};
