import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');
export const NODE_MODULES = path.join(PROJECT_ROOT, 'node_modules');
export const PHONE_PLATFORMS = ['android', 'ios'] as const;

export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

/** Parses a JSON file. A relative `filePath` is resolved against PROJECT_ROOT. */
export function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8'));
}

/** Runs the React Native CLI and returns its standard output. */
export function runReactNative(args: string[]): string {
  const cliPath = path.join(NODE_MODULES, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
