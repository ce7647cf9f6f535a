import path from 'node:path';
import {openSync} from 'fontkit';
import bookLoaders from '../../assets/bible';
import {BOOKS, CHAPTERS} from '../../contract/places';
import {listVerses} from '../../logic/verses';
import {FONTS} from '../../scripts/fonts';
import {FONTS_DIR} from '../../scripts/paths';

const books = bookLoaders.map((load) => load());
const verses = books.flat(2);
const rowsOf = (place) =>
  listVerses(place, books[place.book - 1][place.chapter - 1]);

test('it has 1,189 chapters and 31,102 verse numbers, as the book table says', () => {
  expect(books.flat()).toHaveLength(1189);
  expect(verses).toHaveLength(31102);
  expect(books.map((chapters) => chapters.map(({length}) => length))).toEqual(
    BOOKS.map((book) => book.verses),
  );
});

test('19 places join verses, which leaves 31,081 rows', () => {
  const rows = CHAPTERS.flatMap(rowsOf);
  expect(rows).toHaveLength(31081);
  expect(rows.filter(({verse, lastVerse}) => lastVerse > verse)).toHaveLength(
    19,
  );
  expect(rowsOf({book: 19, chapter: 92})[0]).toMatchObject({
    verse: 1,
    lastVerse: 3,
  });
});

test('every verse is plain NFC text, and 13 are marked as absent', () => {
  const isPlain = (text) =>
    /^[^<>\p{C}]+$/u.test(text) && text === text.normalize();
  expect(verses.filter((text) => !isPlain(text))).toEqual([]);
  expect(verses.filter((text) => text === '(없음)')).toHaveLength(13);
});

// Three verses hold a long dash that Nanum Myeongjo lacks. The system draws it.
const LACKS = {'NanumMyeongjo.ttf': ['―']};

test.each(Object.keys(FONTS))(
  '%s covers the characters of the text',
  (name) => {
    const font = openSync(path.join(FONTS_DIR, name));
    const missing = [...new Set(verses.join(''))].filter(
      (character) => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    );
    expect(missing).toEqual(LACKS[name] ?? []);
  },
);
