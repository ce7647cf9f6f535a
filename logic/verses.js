/**
 * One entry per verse of a chapter. Where the translation joins verses, the
 * text stands under each of their numbers, and is given here once.
 */
export function listVerses({book, chapter}, texts) {
  const verses = [];
  texts.forEach((text, index) => {
    const verse = index + 1;
    if (text === texts[index - 1]) {
      verses[verses.length - 1].lastVerse = verse;
    } else {
      verses.push({book, chapter, verse, lastVerse: verse, text});
    }
  });
  return verses;
}

export const verseKey = ({book, chapter, verse}) =>
  `${book}:${chapter}:${verse}`;
