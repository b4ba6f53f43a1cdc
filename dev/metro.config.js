const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The app's source lies outside this folder, and Fast Refresh must see it.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
