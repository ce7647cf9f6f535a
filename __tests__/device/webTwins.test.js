import fs from 'node:fs';
import path from 'node:path';
import {ROOT} from '../../scripts/paths';

const twins = ['data', 'logic'].flatMap((folder) =>
  fs
    .readdirSync(path.join(ROOT, folder), {recursive: true})
    .filter((file) => file.endsWith('.web.js'))
    .map((file) => path.join(folder, file)),
);

function exportedNames(file) {
  const exported = require(path.join(ROOT, file));
  return Object.keys({...exported, ...exported.default}).sort();
}

beforeAll(() => {
  global.location = new URL('https://read.example.org/');
});

test.each(twins)('%s exports what the phone’s file does', (twin) => {
  expect(exportedNames(twin)).toEqual(exportedNames(twin.replace('.web', '')));
});

test.each([
  ['shares', true, async () => {}],
  ['is dismissed', true, () => Promise.reject({name: 'AbortError'})],
  ['is refused', false, () => Promise.reject({name: 'NotAllowedError'})],
  ['does not exist', false, undefined],
])('a browser’s share sheet that %s gives %s', async (_, shown, share) => {
  global.navigator = {share};
  const {shareText} = require('../../data/device/share.web');
  expect(await shareText('Join with 042917')).toBe(shown);
});
