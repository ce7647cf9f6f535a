const {isInstalled} = require('./install');
const {ROOT} = require('./paths');
const {setUp} = require('./setup');

/** A missing text is reported but stops nothing: the Reader says how to get it. */
async function preparePreview() {
  await setUp({keepText: true});
  console.error('Building the browser preview…');
  await require('../web/build').buildPreview();
}

// npm runs this file after an install and before packing.
if (require.main === module) {
  if (isInstalled(ROOT)) preparePreview();
  else console.error('No preview was built: it needs the dev dependencies.');
}

module.exports = {preparePreview};
