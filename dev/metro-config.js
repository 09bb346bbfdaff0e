const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const SHARED_DIRECTORIES = ['src', 'assets', 'dev'];

/** Returns Expo's default configuration for a workspace that imports the app's source. */
exports.createMetroConfig = (projectDirectory) => {
  const config = getDefaultConfig(projectDirectory);
  const rootDirectory = path.resolve(projectDirectory, '../..');
  config.watchFolders.push(...SHARED_DIRECTORIES.map((name) => path.join(rootDirectory, name)));
  return config;
};
