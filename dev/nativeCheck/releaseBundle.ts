import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../backend/addresses';
import { SEED_ORGANISATIONS, UNLINKED_EMAIL } from '../seed/organisations';
import { runCommand, runReactNativeCli } from './commands';
import type { PlatformName } from './linking';

const FORBIDDEN_MODULE_PATTERN =
  /^(dev|__tests__)\/|(^|\/)node_modules\/react-native-web\//;
const FORBIDDEN_TEXTS = [
  PROJECT_ID,
  UNLINKED_EMAIL,
  ...SEED_ORGANISATIONS.flatMap(({ members }) =>
    Object.values(members).map(member => member.email),
  ),
];
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

/** `modulePaths` are relative to the project directory. */
export function findForbiddenContent(
  code: string,
  modulePaths: string[],
): string[] {
  if (!modulePaths.includes('index.js')) {
    return [
      'the source map does not list index.js, so its paths cannot be checked',
    ];
  }
  return [
    ...modulePaths
      .filter(modulePath => FORBIDDEN_MODULE_PATTERN.test(modulePath))
      .map(modulePath => `the bundle contains the module ${modulePath}`),
    ...FORBIDDEN_TEXTS.filter(text => code.includes(text)).map(
      text => `the bundle contains the text "${text}"`,
    ),
  ];
}

export function checkReleaseBundle(
  platform: PlatformName,
  outputDirectory: string,
): string[] {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  // Gradle and Xcode also leave minification to hermesc.
  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  runCommand(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return findForbiddenContent(
    readFileSync(bundlePath, 'utf8'),
    sources.map(source => path.relative('.', source)),
  );
}
