const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {isInstalled} = require('../../scripts/install');

test('packages are installed again when one is missing or outdated', () => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'install-'));
  const write = (file, value) => {
    fs.mkdirSync(path.dirname(path.join(root, file)), {recursive: true});
    fs.writeFileSync(path.join(root, file), JSON.stringify(value));
  };
  write('package-lock.json', {
    packages: {
      '': {devDependencies: {tool: '^2.0.0'}},
      'node_modules/tool': {version: '2.1.0'},
    },
  });

  expect(isInstalled(root)).toBe(false);
  write('node_modules/tool/package.json', {version: '2.0.0'});
  expect(isInstalled(root)).toBe(false);
  write('node_modules/tool/package.json', {version: '2.1.0'});
  expect(isInstalled(root)).toBe(true);
  fs.rmSync(root, {recursive: true});
});
