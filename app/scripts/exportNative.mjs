// Bundles for iOS and Android, which catches imports that only the web accepts.
import { runExpo } from './expo.mjs';

// The bytecode compiler has no build for Linux on Arm.
runExpo(
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--output-dir',
  '.expo/native',
);
