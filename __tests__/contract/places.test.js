const places = require('../../contract/places');

test('the table has 66 books and 1,189 chapters', () => {
  expect(places.BOOKS).toHaveLength(66);
  expect(places.CHAPTERS).toHaveLength(1189);
  expect(places.chaptersInBook(19)).toBe(150);
  expect(places.versesInChapter({book: 19, chapter: 119})).toBe(176);
});

test('what is not in the Bible has no chapters or verses', () => {
  expect(places.chaptersInBook(67)).toBe(0);
  expect(places.versesInChapter({book: 1, chapter: 51})).toBe(0);
});

test("a chapter's ordinal is its place in the canonical order", () => {
  expect(places.CHAPTERS.map(places.ordinalOf)).toEqual([
    ...places.CHAPTERS.keys(),
  ]);
});

test('a range counts both ends, across books', () => {
  const genesis50 = {book: 1, chapter: 50};
  const exodus2 = {book: 2, chapter: 2};
  expect(places.countChapters(genesis50, genesis50)).toBe(1);
  expect(places.countChapters(genesis50, exodus2)).toBe(3);
  expect(places.countChapters(exodus2, genesis50)).toBeLessThanOrEqual(0);
});
