const { basename, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const QR_DECODER = require.resolve('./src/platform/qrDecoder.web.ts');
// Set by scripts/buildWeb.mjs.
const WEB_FONTS = process.env.WEB_FONTS;

function replacement(name) {
  if (name === 'barcode-detector') return QR_DECODER;
  return WEB_FONTS && name.endsWith('.ttf') ? join(WEB_FONTS, basename(name)) : name;
}

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, replacement(name), platform);
// A module runs when it is first used, so the first screen does not wait for the others.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
