const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro would otherwise watch the server's virtual environment and photo storage.
const serverDirectory = path.join(__dirname, 'server', path.sep);
const escapedDirectory = serverDirectory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: new RegExp(`^${escapedDirectory}`) },
});
