const {z} = require('zod');
const {notice} = require('./events');
const shapes = require('./shapes');

const day = z.string().meta({format: 'date'});

const page = (fields) =>
  z.object({
    ...fields,
    nextCursor: z
      .string()
      .nullable()
      .describe('Send as `?cursor=` for the next page; null on the last'),
  });

module.exports = {
  health: z.object({status: z.literal('ok')}),
  nothing: z.object({}),
  identity: z.object({user: shapes.user, token: z.string()}),
  user: z.object({user: shapes.user}),
  stats: z.object({
    totalSeconds: z.int(),
    completedMissions: z.int(),
    currentStreak: z.int(),
    longestStreak: z.int(),
    lastReadDate: day.nullable(),
    readChapters: z.array(shapes.place),
    readDays: z.array(day),
  }),
  notices: z.object({
    notices: z.array(notice),
    cursor: z.string().describe('Send as `?after=` until no notices come'),
  }),
  room: z.object({room: shapes.room}),
  rooms: page({rooms: z.array(shapes.room), serverTime: shapes.time}),
  missions: page({
    missions: z.array(shapes.missionRecord),
    serverTime: shapes.time,
  }),
  timer: z.object({
    progress: shapes.progress,
    late: z.boolean().describe('Finished only after the mission had closed'),
  }),
  meditation: z.object({meditation: shapes.meditation}),
  meditations: page({meditations: z.array(shapes.meditation)}),
  error: z.object({
    code: z.string(),
    message: z.string(),
    limit: z.string().optional().describe('Which limit a 413 or 429 met'),
  }),
};
