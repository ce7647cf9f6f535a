const text = require('../../contract/text');

const FAMILY = '👨‍👩‍👧‍👦';

const problemOf = (schema, typed) =>
  schema.safeParse(typed).error?.issues[0].params.problem;

test('a name is trimmed and composed', () => {
  expect(text.nickname.parse(` ${'한'.normalize('NFD')}\n`)).toBe('한');
});

test.each([FAMILY, '한'.normalize('NFD'), '🇰🇷', 'a'])(
  '%s counts as one character',
  (character) => {
    for (const [schema, max] of [
      [text.nickname, 12],
      [text.roomName, 30],
      [text.quoteText, 500],
      [text.meditationBody, 2000],
    ]) {
      expect(problemOf(schema, character.repeat(max))).toBeUndefined();
      expect(problemOf(schema, character.repeat(max + 1))).toBe('tooLong');
    }
  },
);

test.each([
  ['nothing', '', 'blank'],
  ['spaces', ' \u3000\t', 'blank'],
  ['zero-width characters', '\u200b\u200d', 'invisible'],
  ['Hangul fillers', '\u3164\u115f\uffa0', 'invisible'],
  ['a blank Braille cell', '\u2800', 'invisible'],
  ['a line break', 'a\nb', 'control'],
  ['NUL', 'a\0', 'control'],
  ['a direction override', 'a\u202eb', 'control'],
  ['half an emoji', 'a\ud83d', 'control'],
  ['a tower of accents', `x${'\u0301'.repeat(20)}`, 'tooHeavy'],
])('a name of %s is refused', (_, typed, problem) => {
  expect(problemOf(text.nickname, typed)).toBe(problem);
});

test('a tower of accents is refused in a long text too, without being normalised', () => {
  const tower = `${'a'.repeat(100)}${'\u0301\u0316'.repeat(32)}`;
  expect(text.tidyText(tower)).toBe(tower);
  expect(problemOf(text.meditationBody, tower)).toBe('tooHeavy');
});

test('a meditation may have lines, but no NUL', () => {
  expect(text.meditationBody.parse('a\n\tb')).toBe('a\n\tb');
  expect(problemOf(text.meditationBody, 'a\0b')).toBe('control');
});
