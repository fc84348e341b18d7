const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// The app's source is in the repository root, outside this project.
config.watchFolders = [config.server.unstable_serverRoot];

module.exports = config;
