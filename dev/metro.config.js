const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const previewDirectory = path.dirname(require.resolve('./package.json'));
const config = getDefaultConfig(previewDirectory);
config.watchFolders = [path.dirname(previewDirectory)];

module.exports = config;
