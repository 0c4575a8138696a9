// `npm run check:phone`: the parts of a release build that need no native SDK.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import {
  findUnlinkedDependencies,
  listNativeDependencies,
  type AutolinkingConfig,
} from './autolinking';
import {
  findBundledLogins,
  findForbiddenModules,
  type TestLogin,
} from './bundleContent';
import {
  PHONE_PLATFORMS,
  PROJECT_ROOT,
  readJson,
  runReactNative,
  type PhonePlatform,
} from './project';
import { buildReleaseBundle } from './releaseBundle';

function reportFailure(message: string): void {
  console.error(`FAILED ${message}`);
  process.exitCode = 1;
}

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

function checkIosVersion(): void {
  const { version } = readJson<{ version: string }>('app.json');
  const xcodeProject = readFileSync(
    path.join(PROJECT_ROOT, 'ios/Ramal.xcodeproj/project.pbxproj'),
    'utf8',
  );
  const settings = xcodeProject.matchAll(/MARKETING_VERSION = (.+);/g);
  if ([...settings].some(([, value]) => value !== version)) {
    reportFailure(`ios: MARKETING_VERSION is not app.json's ${version}`);
  }
}

function checkAutolinking(): void {
  const names = listNativeDependencies();
  const config: AutolinkingConfig = JSON.parse(runReactNative(['config']));
  for (const platform of PHONE_PLATFORMS) {
    const unlinkedNames = findUnlinkedDependencies(names, config, platform);
    for (const name of unlinkedNames) {
      reportFailure(`${platform}: ${name} is not autolinked`);
    }
    const linkedCount = names.length - unlinkedNames.length;
    console.log(`${platform}: ${linkedCount} native dependencies autolinked`);
  }
}

function checkReleaseBundle(platform: PhonePlatform): void {
  const logins = readJson<TestLogin[]>('dev/logins.json');
  const { code, modulePaths, bytecodeSizeBytes } = buildReleaseBundle(platform);
  for (const modulePath of findForbiddenModules(modulePaths)) {
    reportFailure(`${platform}: the bundle contains ${modulePath}`);
  }
  for (const { email } of findBundledLogins(code, logins)) {
    reportFailure(`${platform}: the bundle contains the test login ${email}`);
  }
  const codeSize = formatSize(Buffer.byteLength(code));
  const bytecodeSize = formatSize(bytecodeSizeBytes);
  console.log(`${platform}: ${codeSize} minified, ${bytecodeSize} of bytecode`);
}

checkIosVersion();
checkAutolinking();
PHONE_PLATFORMS.forEach(checkReleaseBundle);
