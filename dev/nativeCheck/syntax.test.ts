import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkSourceSyntax, checkXcodeProject, checkXmlSyntax } from './syntax';

const directory = mkdtempSync(path.join(tmpdir(), 'kerbline-syntax-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeSource(name, text) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, text);
  return filePath;
}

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
