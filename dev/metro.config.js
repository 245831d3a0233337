const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = ['node_modules', 'apps/mobile', 'packages', 'dev'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
