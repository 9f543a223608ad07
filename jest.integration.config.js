const {
  projects: [nodeProject],
  testTimeout,
} = require('./jest.config');

module.exports = {
  ...nodeProject,
  displayName: 'integration',
  testMatch: ['<rootDir>/tests/integration/**/*.test.js'],
  testPathIgnorePatterns: [],
  testTimeout,
  maxWorkers: 1,
};
