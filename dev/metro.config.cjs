const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../src');
const FONT_SCALE_DIRECTORY = path.join(__dirname, 'preview/fontScale');
// The web build imports each React Native export from its own react-native-web module.
const REPLACED_MODULE_PATTERN =
  /^react-native-web\/dist\/exports\/(Text|TextInput|useWindowDimensions)$/;

/** Returns the path of the preview's replacement for `moduleName`, or null. */
function getReplacementPath(moduleName, importerPath) {
  const exportName = REPLACED_MODULE_PATTERN.exec(moduleName)?.[1];
  if (!exportName || importerPath.startsWith(FONT_SCALE_DIRECTORY)) return null;
  if (exportName === 'TextInput' && importerPath.startsWith(SOURCE_DIRECTORY))
    return path.join(__dirname, 'preview/BrowserTextInput.js');
  return path.join(FONT_SCALE_DIRECTORY, `${exportName}.js`);
}

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const filePath = getReplacementPath(moduleName, context.originModulePath);
  return filePath
    ? { type: 'sourceFile', filePath }
    : context.resolveRequest(context, moduleName, platform);
};

module.exports = config;
