const {randomBytes, randomInt, randomUUID} = require('node:crypto');
const {LIMITS} = require('../contract/limits');

module.exports = {
  drawId: () => randomUUID(),
  drawToken: () => randomBytes(32).toString('base64url'),
  drawLength: () => randomInt(1, LIMITS.missionChapters + 1),
  drawCode: () =>
    String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0'),
};
