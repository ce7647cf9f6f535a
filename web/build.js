const fs = require('node:fs/promises');
const path = require('node:path');
const {promisify} = require('node:util');
const gzip = promisify(require('node:zlib').gzip);
const esbuild = require('esbuild');
const {FONTS, LICENCES} = require('../scripts/fonts');
const {ROOT, FONTS_DIR, PREVIEW_DIR} = require('../scripts/paths');

const COPIED_FILES = [
  path.join(__dirname, 'index.html'),
  path.join(__dirname, 'preview.css'),
  path.join(ROOT, 'assets/icon.svg'),
  path.join(
    ROOT,
    'node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf',
  ),
  ...Object.keys({...FONTS, ...LICENCES}).map((name) =>
    path.join(FONTS_DIR, name),
  ),
];

// A book stays one string in the bundle until the Reader asks for it.
const unparsedBooks = {
  name: 'unparsed-books',
  setup(build) {
    build.onLoad({filter: /assets.bible.\d+\.json$/}, async (book) => {
      const json = await fs.readFile(book.path, 'utf8');
      return {contents: `module.exports = JSON.parse(${JSON.stringify(json)})`};
    });
  },
};

async function bundle(entry, outDir) {
  const {outputFiles} = await esbuild.build({
    entryPoints: {app: entry},
    outdir: outDir,
    absWorkingDir: ROOT,
    write: false,
    bundle: true,
    minify: true,
    charset: 'utf8',
    target: 'es2022',
    jsx: 'automatic',
    loader: {'.js': 'jsx', '.png': 'dataurl'},
    alias: {'react-native': 'react-native-web'},
    resolveExtensions: ['.web.js', '.web.tsx', '.web.ts', '.js', '.tsx', '.ts'],
    define: {
      __DEV__: 'false',
      global: 'globalThis',
      'process.env.NODE_ENV': '"production"',
      'process.env.JEST_WORKER_ID': 'undefined',
    },
    plugins: [unparsedBooks],
    logLevel: 'error',
  });
  return outputFiles;
}

async function writeWithGzip(file, contents) {
  await fs.writeFile(file, contents);
  await fs.writeFile(`${file}.gz`, await gzip(contents));
}

/** Builds the browser preview. The text and fonts must be set up first. */
async function buildPreview({
  entry = path.join(__dirname, 'index.js'),
  outDir = PREVIEW_DIR,
} = {}) {
  const bundled = await bundle(entry, outDir);
  await fs.mkdir(outDir, {recursive: true});
  await Promise.all([
    ...bundled.map((file) => writeWithGzip(file.path, file.contents)),
    ...COPIED_FILES.map(async (file) =>
      writeWithGzip(
        path.join(outDir, path.basename(file)),
        await fs.readFile(file),
      ),
    ),
  ]);
}

if (require.main === module) buildPreview();

module.exports = {buildPreview};
