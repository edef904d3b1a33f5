// Writes the web app, its service worker and compressed copies to dist, or to the folder given.
import { cp, mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { APP_FOLDER, runExpo } from './expo.mjs';
import { cutWebFonts } from './webFonts.mjs';

const target = resolve(process.argv[2] ?? join(APP_FOLDER, 'dist'));
// Expo exports only into the project, and a server that is running keeps its files until the new ones are whole.
await mkdir(join(APP_FOLDER, '.expo'), { recursive: true });
const staging = await mkdtemp(join(APP_FOLDER, '.expo', 'web-'));

async function writeCompressed(file) {
  const bytes = await readFile(file);
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, brotli));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

try {
  process.env.WEB_FONTS = await cutWebFonts();
  runExpo('export', '--platform', 'web', '--output-dir', staging);
  await generateSW({
    globDirectory: staging,
    globPatterns: ['**/*.{html,js,ttf,png,ico}'],
    // The default leaves out paths with node_modules, where some assets come from.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(app\/|join\b|\?|$)/],
    swDest: join(staging, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    clientsClaim: true,
    skipWaiting: true,
  });
  const files = await readdir(staging, { recursive: true });
  const compressible = files.filter((file) => /\.(js|html|ttf|wasm)$/.test(file));
  await Promise.all(compressible.map((file) => writeCompressed(join(staging, file))));
  await rm(target, { recursive: true, force: true });
  await cp(staging, target, { recursive: true });
} finally {
  await rm(staging, { recursive: true, force: true });
}
