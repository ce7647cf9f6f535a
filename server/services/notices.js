const {LIMITS} = require('../../contract/limits');
const notices = require('../sql/notices');

/** Oldest first. */
async function listNotices({database, now}, {userId, after = 0}) {
  const rows = await notices.findPage(database, {
    userId,
    after,
    since: now() - LIMITS.noticeMs,
    limit: LIMITS.pageSize,
  });
  return {
    notices: rows.map(({event}) => event),
    cursor: String(rows.at(-1)?.position ?? after),
  };
}

module.exports = {listNotices};
