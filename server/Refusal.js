const {ERRORS} = require('../contract/errors');
const {MINUTE, SECOND} = require('../contract/limits');

/** A request that the server turns down, by a code of `contract/errors`. */
class Refusal extends Error {
  constructor(code, message = ERRORS[code].message, details = {}) {
    super(message);
    this.code = code;
    this.statusCode = ERRORS[code].status;
    this.limit = details.limit;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

/** A limit that time alone does not lift still owes a `Retry-After`. */
const tooMany = (limit, message, waitMs = MINUTE) =>
  new Refusal('TOO_MANY', message, {
    limit,
    retryAfterSeconds: Math.ceil(waitMs / SECOND),
  });

module.exports = {Refusal, tooMany};
