const {getConfig} = require('expo/config');
const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo writes the app's config into a module of the web client, which Metro would keep when the config changes.
config.cacheVersion = JSON.stringify(getConfig(__dirname, {isPublicConfig: true}).exp);

// A module runs when one of its named exports is first used, so the start pays only for the first screen.
// One that must run regardless is imported by itself, as in `import './module'`.
config.transformer.getTransformOptions = async (_entries, {platform}) => ({
    transform: {experimentalImportSupport: true, inlineRequires: platform === 'web'},
});

module.exports = config;
