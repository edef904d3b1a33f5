// Metro gives expo-camera this module in place of barcode-detector, which would fetch its decoder from a CDN.
import { prepareZXingModule } from 'barcode-detector/ponyfill';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

export { BarcodeDetector } from 'barcode-detector/ponyfill';
