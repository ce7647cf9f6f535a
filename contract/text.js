const {countGraphemes} = require('unicode-segmenter/grapheme');
const {z} = require('zod');
const {LIMITS} = require('./limits');

const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}\u2800]/u;
// NUL cannot be stored, and half a surrogate pair would come back changed.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const UNSAFE_IN_NAME =
  /[\p{Cc}\p{Surrogate}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;

// Normalising takes quadratic time over a run of accents, so it is spared one.
const ACCENT_TOWER = /\p{M}{64}/u;

const tidyText = (text) =>
  (ACCENT_TOWER.test(text) ? text : text.normalize('NFC')).trim();

/** Counts as a person does: a family emoji or a decomposed 한 is one. */
const countCharacters = (text) => countGraphemes(tidyText(text));

const countBytes = (text) => new TextEncoder().encode(text).length;

function findProblem(text, {max, forbidden}) {
  if (forbidden.test(text)) return 'control';
  if (text === '') return 'blank';
  if (!VISIBLE.test(text)) return 'invisible';
  const characters = countGraphemes(text);
  if (characters > max) return 'tooLong';
  const tooManyBytes = countBytes(text) > characters * LIMITS.bytesPerCharacter;
  return tooManyBytes || ACCENT_TOWER.test(text) ? 'tooHeavy' : null;
}

const describeProblem = (problem, max) =>
  ({
    control: 'must not hold control or direction-override characters',
    blank: 'must not be blank',
    invisible: 'must hold a visible character',
    tooLong: `must be at most ${max} characters`,
    tooHeavy: `must be at most ${LIMITS.bytesPerCharacter} bytes a character`,
  })[problem];

/** An issue's `params` are `{problem, max}`, for the app to translate. */
const textSchema = (rules) =>
  z
    .string()
    .overwrite(tidyText)
    .superRefine((text, context) => {
      const problem = findProblem(text, rules);
      if (problem) {
        context.addIssue({
          code: 'custom',
          message: describeProblem(problem, rules.max),
          params: {problem, max: rules.max},
        });
      }
    })
    .describe(`1–${rules.max} characters as a person counts them, trimmed`);

const nameSchema = (max) => textSchema({max, forbidden: UNSAFE_IN_NAME});
const proseSchema = (max) => textSchema({max, forbidden: UNSTORABLE});

module.exports = {
  tidyText,
  countCharacters,
  nickname: nameSchema(LIMITS.nicknameCharacters),
  roomName: nameSchema(LIMITS.roomNameCharacters),
  meditationBody: proseSchema(LIMITS.meditationCharacters),
  quoteText: proseSchema(LIMITS.quoteCharacters),
};
