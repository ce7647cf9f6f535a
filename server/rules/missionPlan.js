/** Splits a range of chapters, both ends included, into missions. */
function planMissions({firstChapter, lastChapter}, drawLength) {
  const missions = [];
  for (let next = firstChapter; next <= lastChapter;) {
    const chapterCount = Math.min(drawLength(), lastChapter - next + 1);
    missions.push({
      index: missions.length + 1,
      firstChapter: next,
      chapterCount,
    });
    next += chapterCount;
  }
  return missions;
}

module.exports = {planMissions};
