import bookLoaders from '../assets/bible';
import {listVerses} from '../logic/verses';

export const hasBibleText = () => bookLoaders.length > 0;

/** A book is parsed when one of its chapters is first read. */
export const readChapter = (place) =>
  listVerses(place, bookLoaders[place.book - 1]()[place.chapter - 1]);
