const {LIMITS} = require('../../contract/limits');

/** Above every mission's index and every room's version. */
const NEWEST = 2 ** 31 - 1;

/** Asks `find(limit)` for one row too many, to learn whether more follow. */
async function readPage(find, cursorOf) {
  const found = await find(LIMITS.pageSize + 1);
  const rows = found.slice(0, LIMITS.pageSize);
  const more = found.length > rows.length;
  return {rows, nextCursor: more ? String(cursorOf(rows.at(-1))) : null};
}

module.exports = {NEWEST, readPage};
