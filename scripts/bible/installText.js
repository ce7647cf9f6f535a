const {hasText, writeBooks} = require('./assets');
const {readBooks} = require('./source');

/**
 * Puts the text of `source` in `folder`. On failure it throws, and leaves the
 * earlier text, or else an index of no books so that the app still builds.
 */
async function installText(source, folder, readOptions) {
  try {
    writeBooks(folder, await readBooks(source, readOptions));
  } catch (error) {
    if (!hasText(folder)) writeBooks(folder, []);
    const reason = error.cause?.code ?? error.message;
    throw new Error(
      `The Bible text could not be installed from ${source}: ${reason}.\n` +
        'Set BIBLE_SOURCE to a folder or URL that holds data/Genesis.json, then run: npm run setup',
      {cause: error},
    );
  }
}

module.exports = {installText};
