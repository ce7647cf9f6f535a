const fs = require('node:fs');
const path = require('node:path');
const {BOOKS} = require('../../contract/places');

const bookFile = (index) => `${index + 1}.json`;

const hasText = (folder) =>
  ['index.js', ...BOOKS.map((_, index) => bookFile(index))].every((file) =>
    fs.existsSync(path.join(folder, file)),
  );

function indexModule(books) {
  const loaders = books.map(
    (_, index) => `  () => require('./${bookFile(index)}'),\n`,
  );
  return `// Written by npm run setup.\nmodule.exports = [\n${loaders.join('')}];\n`;
}

/** Fills a folder beside the target and renames it, so no part is ever seen. */
function writeBooks(folder, books) {
  const draft = `${folder}.draft`;
  fs.rmSync(draft, {recursive: true, force: true});
  fs.mkdirSync(draft, {recursive: true});
  books.forEach((chapters, index) => {
    fs.writeFileSync(
      path.join(draft, bookFile(index)),
      JSON.stringify(chapters),
    );
  });
  fs.writeFileSync(path.join(draft, 'index.js'), indexModule(books));
  fs.rmSync(folder, {recursive: true, force: true});
  fs.renameSync(draft, folder);
}

module.exports = {hasText, writeBooks};
