// Slow checks of what is shipped. They need the real text: npm run test:release
module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/__tests__/release/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|web/dist|vendor)/'],
  testTimeout: 15 * 60_000,
  maxWorkers: 2,
};
