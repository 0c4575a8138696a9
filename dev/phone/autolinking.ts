import { existsSync } from 'node:fs';
import path from 'node:path';
import { NODE_MODULES, readJson, type PhonePlatform } from './project';

/** The part of `react-native config`'s output that Gradle and CocoaPods link. */
export interface AutolinkingConfig {
  dependencies: Record<
    string,
    { platforms: Record<PhonePlatform, object | null> }
  >;
}

/** Lists the app's dependencies that contain native code. */
export function listNativeDependencies(): string[] {
  const { dependencies } = readJson<{ dependencies: object }>('package.json');
  return Object.keys(dependencies).filter(name =>
    existsSync(path.join(NODE_MODULES, name, 'android/src')),
  );
}

export function findUnlinkedDependencies(
  names: string[],
  config: AutolinkingConfig,
  platform: PhonePlatform,
): string[] {
  return names.filter(name => !config.dependencies[name]?.platforms[platform]);
}
