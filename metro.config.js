const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// These shape the cached modules without Metro knowing, so a change must start a new cache. The plugin
// writes absolute paths, and all the checkouts on a machine share one cache folder.
const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
const babelPlugin = readFileSync(require.resolve('./scripts/viem-imports.cjs'), 'utf8');
config.cacheVersion = createHash('sha256')
  .update(JSON.stringify([inlined.sort(), babelPlugin, __dirname]))
  .digest('hex');

module.exports = config;
