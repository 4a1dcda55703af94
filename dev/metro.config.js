const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// Without the parent folder, Metro would silently miss edits to the app itself.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
