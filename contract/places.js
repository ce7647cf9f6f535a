const BOOKS = require('./books.json');

/** Every chapter of the Bible in canonical order, as `{book, chapter}`. */
const CHAPTERS = BOOKS.flatMap(({verses}, bookIndex) =>
  verses.map((_, chapterIndex) => ({
    book: bookIndex + 1,
    chapter: chapterIndex + 1,
  })),
);

const bookStarts = CHAPTERS.flatMap(({chapter}, ordinal) =>
  chapter === 1 ? [ordinal] : [],
);

const chaptersInBook = (book) => BOOKS[book - 1]?.verses.length ?? 0;

const versesInChapter = ({book, chapter}) =>
  BOOKS[book - 1]?.verses[chapter - 1] ?? 0;

/** A chapter's index in `CHAPTERS`: 0 for Genesis 1, 1188 for Revelation 22. */
const ordinalOf = ({book, chapter}) => bookStarts[book - 1] + chapter - 1;

/** Both ends count. Zero or less when the end comes before the start. */
const countChapters = (start, end) => ordinalOf(end) - ordinalOf(start) + 1;

module.exports = {
  BOOKS,
  CHAPTERS,
  chaptersInBook,
  versesInChapter,
  ordinalOf,
  countChapters,
};
