const {z} = require('zod');

/**
 * Every answer and event leaves through this. Parsing drops any field that the
 * schema does not list, so a new column cannot leak.
 */
function serializerOf(schema) {
  let compiled;
  return (value) =>
    JSON.stringify((compiled ??= z.compile(schema)).parse(value));
}

module.exports = {serializerOf};
