// Times are milliseconds from the server's clock, flags are 0 or 1, and a
// chapter is its index in `contract/places`' CHAPTERS.

const required = (type) => [type, (column) => column.notNull()];
const optional = (type) => [type];
const mayBelongTo = (table) => [
  'uuid',
  (column) => column.references(`${table}.id`).onDelete('cascade'),
];
const belongsTo = (table) => [
  'uuid',
  (column) => mayBelongTo(table)[1](column).notNull(),
];

const id = required('uuid');
const text = required('text');
const integer = required('integer');
const time = required('bigint');

const TABLES = {
  users: {
    columns: {
      id,
      tokenHash: text,
      nickname: text,
      fontSize: text,
      themeId: integer,
      totalSeconds: integer,
      completedMissions: integer,
      createdAt: time,
    },
    unique: [['tokenHash']],
  },
  rooms: {
    columns: {
      id,
      name: text,
      code: text,
      hostId: optional('uuid'),
      firstChapter: integer,
      lastChapter: integer,
      version: integer,
      // The latest mission opened, which in a completed room has closed.
      missionIndex: integer,
      lockedMissionCount: integer,
      createdAt: time,
      completedAt: optional('bigint'),
    },
  },
  codes: {
    key: ['code'],
    columns: {
      code: text,
      // No reference: a code is claimed before its room exists.
      roomId: id,
      freeAt: optional('bigint'),
    },
    indexes: [['roomId']],
  },
  memberships: {
    key: ['roomId', 'userId'],
    columns: {
      roomId: belongsTo('rooms'),
      userId: belongsTo('users'),
      state: text,
      nickname: text,
      followsProfile: integer,
      missCount: integer,
      lastMissedIndex: optional('integer'),
      joinedAt: time,
      // The room's version at the latest arrival, and so the joining order.
      joinedVersion: integer,
      // The latest mission that had opened when a former member went.
      lastMissionIndex: optional('integer'),
    },
    indexes: [['userId']],
  },
  missions: {
    columns: {
      id,
      roomId: belongsTo('rooms'),
      index: integer,
      firstChapter: integer,
      chapterCount: integer,
      openedAt: time,
      deadlineAt: time,
      closedAt: optional('bigint'),
      closeReason: optional('text'),
    },
    unique: [['roomId', 'index']],
    indexes: [['closedAt', 'deadlineAt']],
  },
  lockedMissions: {
    key: ['roomId', 'index'],
    columns: {
      roomId: belongsTo('rooms'),
      index: integer,
      id,
      firstChapter: integer,
      chapterCount: integer,
    },
  },
  progress: {
    key: ['missionId', 'userId'],
    columns: {
      missionId: belongsTo('missions'),
      userId: belongsTo('users'),
      state: text,
      activeSeconds: integer,
      lastStartedAt: optional('bigint'),
      lastEventAt: time,
      late: integer,
    },
    indexes: [['userId']],
  },
  readingSessions: {
    key: ['userId', 'endedAt', 'id'],
    columns: {
      userId: belongsTo('users'),
      endedAt: time,
      id,
      missionId: id,
      startedAt: time,
      seconds: integer,
    },
  },
  readDays: {
    key: ['userId', 'day'],
    columns: {userId: belongsTo('users'), day: text},
  },
  readChapters: {
    key: ['userId', 'chapter'],
    columns: {userId: belongsTo('users'), chapter: integer},
  },
  calls: {
    key: ['userId', 'kind', 'clientId'],
    columns: {
      userId: belongsTo('users'),
      kind: text,
      clientId: id,
      result: text,
    },
  },
  meditations: {
    columns: {
      id,
      missionId: belongsTo('missions'),
      authorId: belongsTo('users'),
      // The room's version when it was posted, and so the order.
      position: integer,
      body: text,
      book: optional('integer'),
      chapter: optional('integer'),
      verse: optional('integer'),
      quoteText: optional('text'),
      createdAt: time,
      editedAt: optional('bigint'),
    },
    indexes: [
      ['missionId', 'position'],
      ['authorId', 'missionId'],
    ],
  },
  encouragements: {
    key: ['missionId', 'fromId', 'toId'],
    columns: {
      missionId: belongsTo('missions'),
      fromId: belongsTo('users'),
      toId: belongsTo('users'),
      sentAt: time,
    },
    indexes: [['fromId'], ['toId']],
  },
  notices: {
    key: ['roomId', 'position'],
    columns: {
      roomId: belongsTo('rooms'),
      position: required('bigint'),
      roomVersion: integer,
      fromId: mayBelongTo('users'),
      // Null for everyone who was in the room but the sender.
      toId: mayBelongTo('users'),
      type: text,
      event: text,
      createdAt: time,
    },
    indexes: [['fromId'], ['toId'], ['createdAt']],
  },
  counters: {
    key: ['name'],
    columns: {name: text, value: required('bigint')},
  },
  attempts: {
    key: ['key'],
    columns: {key: text, times: text, expiresAt: time},
    indexes: [['expiresAt']],
  },
};

async function createTable(db, dialect, name, table) {
  const {columns, key = ['id'], unique = [], indexes = []} = table;
  await Object.entries(columns)
    .reduce(
      (create, [column, type]) => create.addColumn(column, ...type),
      db.schema.createTable(name),
    )
    .addPrimaryKeyConstraint(`${name}_key`, key)
    .$call(dialect.storeByKey)
    .execute();
  for (const on of [...unique, ...indexes]) {
    const index = db.schema
      .createIndex(`${name}_by_${on.join('_')}`)
      .on(name)
      .columns(on);
    await (unique.includes(on) ? index.unique() : index).execute();
  }
}

module.exports = async function up(db, dialect) {
  for (const [name, table] of Object.entries(TABLES)) {
    await createTable(db, dialect, name, table);
  }
  await db.insertInto('counters').values({name: 'notices', value: 0}).execute();
};
