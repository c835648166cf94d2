const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryDirectory];
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  /[\\/](\.venv|test-results)[\\/]/,
];

module.exports = withNativeWind(config, {
  input: path.join(repositoryDirectory, 'global.css'),
  configPath: path.join(repositoryDirectory, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
