const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];

const TEXT_INPUT_MODULE = 'react-native-web/dist/exports/TextInput';
const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');

// The web build imports each React Native export from its own react-native-web module.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  moduleName === TEXT_INPUT_MODULE && context.originModulePath.startsWith(SOURCE_DIRECTORY)
    ? { type: 'sourceFile', filePath: path.join(__dirname, 'preview/BrowserTextInput.js') }
    : context.resolveRequest(context, moduleName, platform);

module.exports = config;
