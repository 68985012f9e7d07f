// Checks what can be checked of the Android and iOS builds without their SDKs.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listFiles } from '../nativeCheck/commands';
import { checkAutolinking, checkCodegen } from '../nativeCheck/linking';
import { checkReleaseBundle } from '../nativeCheck/releaseBundle';
import {
  checkSourceSyntax,
  checkXcodeProject,
  checkXmlSyntax,
} from '../nativeCheck/syntax';

const ANDROID_SOURCES = 'android/app/src';
const IOS_SOURCES = 'ios/Kerbline';

/** Returns one message for each problem. */
type Check = () => string[];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kerbline-native-'));
const checks: Record<string, Check> = {
  Autolinking: checkAutolinking,
  Codegen: () => checkCodegen(outputDirectory),
  'Kotlin syntax': () =>
    checkSourceSyntax('kotlin', listFiles(ANDROID_SOURCES, /\.kt$/)),
  'Swift syntax': () =>
    checkSourceSyntax('swift', listFiles(IOS_SOURCES, /\.swift$/)),
  'Android manifest and resources': () =>
    checkXmlSyntax(listFiles(ANDROID_SOURCES, /\.xml$/)),
  'Property lists and storyboard': () =>
    checkXmlSyntax(listFiles(IOS_SOURCES, /\.(plist|xcprivacy|storyboard)$/)),
  'Xcode project': () =>
    checkXcodeProject(
      'ios/Kerbline.xcodeproj',
      listFiles(IOS_SOURCES, /\.(swift|mm?)$/),
    ),
  'Android release bundle': () =>
    checkReleaseBundle('android', outputDirectory),
  'iOS release bundle': () => checkReleaseBundle('ios', outputDirectory),
};

function collectProblems(check: Check): string[] {
  try {
    return check();
  } catch (error) {
    return [String(error)];
  }
}

for (const [name, check] of Object.entries(checks)) {
  const problems = collectProblems(check);
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const problem of problems) {
    console.log(`  ${problem}`);
    process.exitCode = 1;
  }
}
rmSync(outputDirectory, { recursive: true });
