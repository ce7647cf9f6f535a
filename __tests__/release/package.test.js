const {execFileSync, spawn} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {ROOT, BIBLE_DIR} = require('../../scripts/paths');

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'package-'));
const installed = (file) => path.join(folder, 'node_modules', file);
const npm = (cwd, ...words) =>
  execFileSync('npm', words, {cwd, encoding: 'utf8', stdio: 'pipe'}).trim();

let server, url;

beforeAll(async () => {
  const tarball = npm(ROOT, 'pack', '--silent', `--pack-destination=${folder}`);
  fs.writeFileSync(path.join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--no-audit', `./${tarball}`);
  server = spawn(installed('.bin/group-bible-reading'), {
    cwd: folder,
    env: {PATH: process.env.PATH, PORT: '0'},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [firstOutput] = await Promise.race([
    once(server.stdout, 'data'),
    once(server, 'exit'),
  ]);
  [url] = `${firstOutput}`.match(/http:\/\/127\.0\.0\.1:\d+/);
});

afterAll(() => {
  server?.kill();
  fs.rmSync(folder, {recursive: true});
});

test('the installed package serves the API', async () => {
  const response = await fetch(`${url}/users`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({nickname: 'Dawn'}),
  });
  expect(await response.json()).toMatchObject({user: {nickname: 'Dawn'}});
});

test('it serves every file that the preview’s page names', async () => {
  const page = await (await fetch(url)).text();
  const files = page.match(/(?<=(?:href|src)=")\/[^"]+/g);
  expect(files).toContain('/app.js');
  for (const file of files) {
    const response = await fetch(url + file);
    await response.arrayBuffer();
    expect([file, response.status]).toEqual([file, 200]);
  }
});

test('the preview holds the text, and is sent compressed', async () => {
  const response = await fetch(`${url}/app.js`);
  const lastVerse = require(`${BIBLE_DIR}/66.json`).at(-1).at(-1);
  expect(response.headers.get('content-encoding')).toBe('gzip');
  expect((await response.text()).includes(lastVerse)).toBe(true);
});

test('it pulls in no React Native', () => {
  const packages = fs.readdirSync(installed('.'));
  expect(packages).toContain('fastify');
  expect(packages.filter((name) => /react|metro/.test(name))).toEqual([]);
});

test('it stops cleanly on SIGTERM', async () => {
  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
