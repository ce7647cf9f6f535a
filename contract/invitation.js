const APP_SCHEME = 'groupbiblereading';

const inviteUrl = (publicUrl, code) => `${publicUrl}/join/${code}`;
const appLink = (code) => `${APP_SCHEME}://join/${code}`;
const previewLink = (code) => `/?join=${code}`;

const LINK = /(?:\/join\/|[?&]join=)(\d{6})(?!\d)/g;
const SEPARATOR = /[\s.,·\p{Pd}\u2212]/gu;
const DIGITS_AND_SEPARATORS = new RegExp(`^(?:\\d|${SEPARATOR.source})*$`, 'u');
// Digits joined by dashes stay one run, so a phone number or date is no code.
const DIGIT_RUN = /\d+(?:[\p{Pd}\u2212]\d+)+|\d{3}(?: +\d{3}(?!\d))+|\d+/gu;
const CODE_SHAPE = /^\d{3}\D*\d{3}$/;

const digitsOf = (text) => text.replace(/\D/g, '');

// These go first, since normalising a long run of marks takes quadratic time.
const MARK_OR_ZERO_WIDTH = /\p{M}|\uff9e|\uff9f|\p{Cf}/gu;

/** Full-width digits become plain ones, and zero-width characters go. */
const plainText = (text) =>
  text.replace(MARK_OR_ZERO_WIDTH, '').normalize('NFKC');

/** The code of the last invitation link in the text, where ours puts it. */
const codeInLink = (text) => [...text.matchAll(LINK)].pop()?.[1] ?? null;

/**
 * Every different code that typed or pasted text may mean. A link settles the
 * matter, so one entry is the code, none is no code, and more is ambiguous.
 */
function findCodes(input) {
  const text = plainText(input);
  const linked = codeInLink(text);
  if (linked) return [linked];
  if (DIGITS_AND_SEPARATORS.test(text) && digitsOf(text).length === 6) {
    return [digitsOf(text)];
  }
  const runs = text.match(DIGIT_RUN) ?? [];
  return [...new Set(runs.filter((run) => CODE_SHAPE.test(run)).map(digitsOf))];
}

module.exports = {
  APP_SCHEME,
  inviteUrl,
  appLink,
  previewLink,
  plainText,
  codeInLink,
  findCodes,
};
