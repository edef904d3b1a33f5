const { getDefaultConfig } = require('expo/metro-config');

const QR_DECODER = require.resolve('./src/platform/qrDecoder.web.ts');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'barcode-detector' ? QR_DECODER : name, platform);

module.exports = config;
