import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { SEED_ORGANISATIONS } from '../seed/organisations';
import { findForbiddenContent } from './releaseBundle';
import { checkSourceSyntax, checkXcodeProject, checkXmlSyntax } from './syntax';

const directory = mkdtempSync(path.join(tmpdir(), 'kerbline-syntax-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeSource(name, text) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, text);
  return filePath;
}

test.each([
  'dev/fakes/FakeCamera.ts',
  'node_modules/react-native-web/dist/index.js',
])('reports the bundled module %s', modulePath => {
  expect(findForbiddenContent('', ['index.js', modulePath])).toEqual([
    expect.stringContaining(modulePath),
  ]);
});

test('reports a bundled test login', () => {
  const { email } = SEED_ORGANISATIONS[0].members.driver;
  expect(findForbiddenContent(`signIn("${email}")`, ['index.js'])).toEqual([
    expect.stringContaining(email),
  ]);
});

test("accepts a library's own dev directory", () => {
  expect(
    findForbiddenContent('', ['index.js', 'node_modules/library/dev/index.js']),
  ).toEqual([]);
});

test.each([
  ['kotlin', 'Broken.kt'],
  ['swift', 'Broken.swift'],
])('reports a %s syntax error', (language, name) => {
  const filePath = writeSource(name, 'class Broken { ) = = ( }');
  expect(checkSourceSyntax(language, [filePath])).toContainEqual(
    expect.stringContaining(`${name}:1`),
  );
});

test('reports an unclosed XML element', () => {
  const filePath = writeSource('Info.plist', '<plist><dict></plist>');
  expect(checkXmlSyntax([filePath])).toEqual([
    expect.stringContaining('Info.plist:1'),
  ]);
});

test('reports a source file that Xcode would not compile', () => {
  expect(
    checkXcodeProject('ios/Kerbline.xcodeproj', [
      'ios/Kerbline/Unlisted.swift',
    ]),
  ).toEqual([expect.stringContaining('Unlisted.swift')]);
});
