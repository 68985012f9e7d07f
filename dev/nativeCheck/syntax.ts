import { XMLValidator } from 'fast-xml-parser';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { project } from 'xcode';
import { runCommand } from './commands';

/** The package's `bin`. npm 10 leaves no link to it in node_modules/.bin. */
const AST_GREP_PATH = 'node_modules/@ast-grep/cli/ast-grep';

interface SyntaxMatch {
  file: string;
  range: { start: { line: number } };
}

/** Parses the files. Names and types are not checked, which would need the SDKs. */
export function checkSourceSyntax(
  language: 'kotlin' | 'swift',
  filePaths: string[],
): string[] {
  const rule = {
    id: 'syntax',
    language,
    severity: 'warning',
    rule: { kind: 'ERROR' },
  };
  const matches: SyntaxMatch[] = JSON.parse(
    runCommand(AST_GREP_PATH, [
      'scan',
      '--json=compact',
      `--inline-rules=${JSON.stringify(rule)}`,
      ...filePaths,
    ]),
  );
  return matches.map(
    ({ file, range }) => `${file}:${range.start.line + 1}: syntax error`,
  );
}

export function checkXmlSyntax(filePaths: string[]): string[] {
  return filePaths.flatMap(filePath => {
    const result = XMLValidator.validate(readFileSync(filePath, 'utf8'));
    return result === true
      ? []
      : [`${filePath}:${result.err.line}: ${result.err.msg}`];
  });
}

/** The project must parse, reference only existing files, and compile each of `sourcePaths`. */
export function checkXcodeProject(
  projectPath: string,
  sourcePaths: string[],
): string[] {
  const xcodeProject = project(
    path.join(projectPath, 'project.pbxproj'),
  ).parseSync();
  const missingPaths = Object.values(xcodeProject.pbxFileReferenceSection())
    .flatMap(entry =>
      typeof entry !== 'string' && entry.sourceTree === '"<group>"'
        ? [path.join(projectPath, '..', entry.path.replaceAll('"', ''))]
        : [],
    )
    // `pod install` creates the .xcconfig files.
    .filter(
      filePath => !filePath.endsWith('.xcconfig') && !existsSync(filePath),
    );
  const compiledEntries = xcodeProject
    .pbxSourcesBuildPhaseObj()
    .files.map(file => file.comment);
  const uncompiledPaths = sourcePaths.filter(
    filePath =>
      !compiledEntries.includes(`${path.basename(filePath)} in Sources`),
  );
  return [
    ...missingPaths.map(
      filePath => `${filePath} is referenced but does not exist`,
    ),
    ...uncompiledPaths.map(
      filePath => `${filePath} is not in the Sources build phase`,
    ),
  ];
}
