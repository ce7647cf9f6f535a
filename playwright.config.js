const {chromiumLaunchOptions} = require('./e2e/support/chromium');

module.exports = {
  testDir: 'e2e',
  testMatch: '*.e2e.js',
  fullyParallel: true,
  workers: '50%',
  timeout: 120000,
  expect: {timeout: 15000},
  reporter: 'list',
  use: {actionTimeout: 15000, launchOptions: chromiumLaunchOptions()},
};
