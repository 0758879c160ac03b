const [nodeProject] = require('./jest.config').projects;

/** Tests that need the emulators: `npm run emulators:exec -- "npm run test:backend"`. */
module.exports = {
  ...nodeProject,
  displayName: 'backend',
  roots: ['<rootDir>/test/backend', '<rootDir>/firestore-rules'],
  testMatch: ['**/*.test.ts'],
  resolver: '<rootDir>/test/backend/support/resolver.js',
  testTimeout: 180_000,
  // The suites share one database, which each test clears.
  maxWorkers: 1,
  // Firebase Auth leaves a 30 s timer running after each request that a test drops.
  forceExit: true,
};
