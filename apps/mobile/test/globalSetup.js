const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

module.exports = function createTestDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'lutrin-jest-'));
  process.env.LUTRIN_TEST_DIRECTORY = directory;
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
};
