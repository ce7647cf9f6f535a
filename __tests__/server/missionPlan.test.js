const fc = require('fast-check');
const {drawCode, drawLength} = require('../../server/random');
const {planMissions} = require('../../server/rules/missionPlan');

const chapter = fc.integer({min: 0, max: 1188});
const sample = (count, draw) => Array.from({length: count}, () => draw());

function chiSquared(values, cells) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  expect(counts.size).toBe(cells);
  const even = values.length / cells;
  return [...counts.values()].reduce(
    (sum, n) => sum + (n - even) ** 2 / even,
    0,
  );
}

test('missions cover any range once, in order, 1–5 chapters at a time', () => {
  const oneChapter = [0, 0];
  const wholeBible = [0, 1188];
  const oneChapterBooks = [1164, 1166];
  fc.assert(
    fc.property(chapter, chapter, (a, b) => {
      const [firstChapter, lastChapter] = [Math.min(a, b), Math.max(a, b)];
      const missions = planMissions({firstChapter, lastChapter}, drawLength);
      let next = firstChapter;
      for (const [position, mission] of missions.entries()) {
        if (mission.index !== position + 1) return false;
        if (mission.firstChapter !== next) return false;
        if (![1, 2, 3, 4, 5].includes(mission.chapterCount)) return false;
        next += mission.chapterCount;
      }
      return next === lastChapter + 1;
    }),
    {
      seed: 5,
      numRuns: 500,
      examples: [oneChapter, wholeBible, oneChapterBooks],
    },
  );
});

// The real generator takes no seed. By chance these fail under once in 10^9 runs.

test('lengths are even, and say nothing of the next one', () => {
  const wholeBible = {firstChapter: 0, lastChapter: 1188};
  const plans = sample(300, () => planMissions(wholeBible, drawLength));
  const pairs = plans.flatMap((missions) =>
    Array.from({length: 100}, (_, pair) =>
      [0, 1].map((side) => missions[2 * pair + side].chapterCount).join(),
    ),
  );
  expect(chiSquared(pairs, 25)).toBeLessThan(100);
});

test('codes are six digits, zeros as likely as any', () => {
  const codes = sample(20000, drawCode);
  expect(codes.filter((code) => !/^\d{6}$/.test(code))).toEqual([]);
  const ends = codes.map((code) => code[0] + code[5]);
  expect(chiSquared(ends, 100)).toBeLessThan(220);
});
