const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Large or frequently written directories that hold no app code. */
const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'test-results'];

function matchDirectory(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: IGNORED_DIRECTORIES.map(matchDirectory)},
});
