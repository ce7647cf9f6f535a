const {z} = require('zod');
const {id} = require('./requests');

// What a call's path and query string may hold.

const NOT_OURS = 'must come from an earlier answer';

/** An empty value counts as none, as in `?after=`. */
const cursor = (pattern, read) =>
  z
    .string()
    .regex(pattern, NOT_OURS)
    .transform((text) => (text === '' ? undefined : read(text)))
    .optional();

module.exports = {
  byId: z.object({id}),
  byMember: z.object({id, userId: id}),
  page: z.object({cursor: cursor(/^\d{0,9}$/, Number)}),
  roomPage: z.object({
    cursor: cursor(
      /^(\d{1,16}_[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/,
      String,
    ),
  }),
  notices: z.object({after: cursor(/^\d{0,15}$/, Number)}),
  stats: z.object({
    timeZone: z.string().optional().describe('Where today is; UTC if unknown'),
  }),
};
