const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Build output, emulator state and training data: large, often rewritten, and never bundled. */
const IGNORED_DIRECTORIES = [
  '.dev',
  'android',
  'functions/lib',
  'ios',
  'training',
];

function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      IGNORED_DIRECTORIES.map(buildDirectoryPattern),
    ].flat(),
  },
});
