module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['<rootDir>/packages', '<rootDir>/content/src'],
      testMatch: ['**/*.test.ts'],
    },
  ],
};
