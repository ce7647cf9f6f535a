module.exports = {
  testTimeout: 30000,
  projects: [
    {
      displayName: 'server',
      testEnvironment: 'node',
      transform: {},
      testMatch: [
        '<rootDir>/__tests__/{server,contract,scripts,native}/**/*.test.js',
      ],
    },
  ],
};
