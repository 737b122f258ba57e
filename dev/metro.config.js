const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// NativeWind leaves a phone unstyled unless projectRoot equals the working directory, which is the
// repository root. It resolves input from there too.
config.projectRoot = path.dirname(__dirname);

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
