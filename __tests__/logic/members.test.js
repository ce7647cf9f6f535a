import {awaitedFirst, foreseeDeparture, nameMembers} from '../../logic/members';

const membersIn = (...states) =>
  states.map((state, index) => ({userId: index, nickname: `M${index}`, state}));

test('namesakes are numbered in joining order, past a real "Lark 2"', () => {
  const members = ['Lark', 'Lark', 'Lark 2', 'Lark'].map((nickname) => ({
    nickname,
  }));
  expect(nameMembers(members).map(({name}) => name)).toEqual([
    'Lark',
    'Lark 3',
    'Lark 2',
    'Lark 4',
  ]);
});

test('those awaited come first, and pausing does not move a row', () => {
  const members = membersIn('finished', 'paused', 'reading', 'notStarted');
  expect(awaitedFirst(members).map(({userId}) => userId)).toEqual([3, 1, 2, 0]);
});

test.each([
  [['reading', 'finished'], 3, 'opensMission'],
  [['reading', 'finished'], 0, 'completesRoom'],
  [['finished', 'paused'], 3, 'keepsMission'],
  [['reading'], 3, 'emptiesRoom'],
])(
  'the first of %j going, with %d locked: %s',
  (states, lockedMissionCount, effect) => {
    const members = membersIn(...states);
    const room = {status: 'active', hostId: 0, members, lockedMissionCount};
    const foreseen = foreseeDeparture(room, 0);
    expect([foreseen.effect, foreseen.successor?.userId]).toEqual([
      effect,
      members[1]?.userId,
    ]);
  },
);
