const fs = require('node:fs');
const path = require('node:path');
const {ROOT} = require('./paths');

const PRETENDARD = 'pretendard/dist';
const NANUM = '@expo-google-fonts/nanum-myeongjo';

// Android finds a font by its file's name and iOS by its PostScript name, so
// each file is named after the latter.
const FONTS = {
  'Pretendard-Regular.otf': `${PRETENDARD}/public/static/Pretendard-Regular.otf`,
  'Pretendard-Bold.otf': `${PRETENDARD}/public/static/Pretendard-Bold.otf`,
  'NanumMyeongjo.ttf': `${NANUM}/400Regular/NanumMyeongjo_400Regular.ttf`,
};

const LICENCES = {
  'Pretendard-LICENSE.txt': `${PRETENDARD}/LICENSE.txt`,
  'NanumMyeongjo-LICENSE.txt': `${NANUM}/LICENSE_FONT`,
};

function installFonts(folder) {
  fs.mkdirSync(folder, {recursive: true});
  for (const [name, source] of Object.entries({...FONTS, ...LICENCES})) {
    fs.copyFileSync(
      path.join(ROOT, 'node_modules', source),
      path.join(folder, name),
    );
  }
}

module.exports = {FONTS, LICENCES, installFonts};
