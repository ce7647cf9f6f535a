const path = require('node:path');
const {readSettings} = require('../../server/settings');

test('by default it listens on loopback, trusts no proxy and uses SQLite', () => {
  expect(readSettings({PORT: '', DATABASE_URL: ''})).toEqual({
    port: 8080,
    host: '127.0.0.1',
    sqliteFile: path.resolve('.data', 'group-bible-reading.sqlite'),
    trustedProxies: [],
  });
});

test('proxies are a list of addresses, ranges and names', () => {
  const TRUST_PROXY = '10.0.0.0/8, ::1,loopback';
  expect(readSettings({TRUST_PROXY}).trustedProxies).toEqual([
    '10.0.0.0/8',
    '::1',
    'loopback',
  ]);
});

test.each([
  [{PORT: '65536'}, /^PORT must be a number/],
  [{PORT: '-1'}, /^PORT must be a number/],
  [{DATABASE_URL: 'mysql://db'}, /^DATABASE_URL must start with postgres/],
  [{PUBLIC_URL: 'read.example.org'}, /^PUBLIC_URL must be an http/],
  [{PUBLIC_URL: 'http://example.org/read'}, /^PUBLIC_URL must have no path/],
  [{PUBLIC_URL: 'https://example.org'}, /^TRUST_PROXY must name your proxy/],
  [{PUBLIC_URL: 'https://example.org', TRUST_PROXY: 'off'}, /^TRUST_PROXY/],
  [{TRUST_PROXY: 'true'}, /^TRUST_PROXY must list/],
  [{TRUST_PROXY: '0.0.0.0/0'}, /^TRUST_PROXY must list/],
  [
    {APP_INSTALL_URL: 'javascript:alert(1)'},
    /^APP_INSTALL_URL must be an http/,
  ],
])('%j is refused', (env, line) => {
  expect(() => readSettings(env)).toThrow(line);
});
