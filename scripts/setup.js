const {hasText} = require('./bible/assets');
const {installText} = require('./bible/installText');
const {chooseSource} = require('./bible/source');
const {installFonts} = require('./fonts');
const {BIBLE_DIR, FONTS_DIR} = require('./paths');

/** Installs the fonts and the text. Resolves false when the text failed. */
async function setUp({keepText = false} = {}) {
  installFonts(FONTS_DIR);
  if (keepText && hasText(BIBLE_DIR)) return true;
  const source = chooseSource(process.env);
  console.error(`Installing the Bible text from ${source}…`);
  try {
    await installText(source, BIBLE_DIR);
  } catch (error) {
    console.error(error.message);
    return false;
  }
  console.error('The text and the fonts are in assets/.');
  return true;
}

if (require.main === module) {
  setUp().then((installed) => process.exit(installed ? 0 : 1));
}

module.exports = {setUp};
