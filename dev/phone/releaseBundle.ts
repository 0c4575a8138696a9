import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  NODE_MODULES,
  PROJECT_ROOT,
  readJson,
  runReactNative,
  type PhonePlatform,
} from './project';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/phone');
const HERMESC_PATH = path.join(
  NODE_MODULES,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface ReleaseBundle {
  code: string;
  /** The bundled modules, relative to the project root. */
  modulePaths: string[];
  bytecodeSizeBytes: number;
}

/** Bundles index.js with Metro and compiles the result to Hermes bytecode. */
export function buildReleaseBundle(platform: PhonePlatform): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  return {
    code: readFileSync(bundlePath, 'utf8'),
    modulePaths: sources.map(source => path.relative(PROJECT_ROOT, source)),
    bytecodeSizeBytes: statSync(bytecodePath).size,
  };
}
