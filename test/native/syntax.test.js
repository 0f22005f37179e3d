const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { findFiles, readText } = require('./project');

const NATIVE_SOURCE_PATTERN = /\.(h|java|kt|mm?|podspec|swift)$/;

function findErrorRanges(source, extension) {
  // Optimizing the grammars' WebAssembly takes far longer than the parse.
  const nodeArguments = [
    '--liftoff-only',
    require.resolve('./findSyntaxErrors'),
    extension,
  ];
  return JSON.parse(
    execFileSync(process.execPath, nodeArguments, { input: source }),
  );
}

const findFileErrorRanges = filePath =>
  findErrorRanges(readText(filePath), path.extname(filePath));

/** Returns `{ filePath, hunkRanges }` for each file that a patch changes. */
function getPatchedFiles(patchPath) {
  return readText(patchPath)
    .split(/^\+\+\+ b\//m)
    .slice(1)
    .map(section => ({
      filePath: section.slice(0, section.indexOf('\n')),
      hunkRanges: Array.from(
        section.matchAll(/^@@ \S+ \+(\d+),(\d+) @@/gm),
        ([, start, lineCount]) => [
          Number(start),
          Number(start) + Number(lineCount) - 1,
        ],
      ),
    }));
}

const hasOverlap = ([start, end], [otherStart, otherEnd]) =>
  start <= otherEnd && otherStart <= end;

const appSourcePaths = ['android/app/src', 'ios/FileTally'].flatMap(directory =>
  findFiles(directory, NATIVE_SOURCE_PATTERN),
);
const patchedSources = findFiles('patches', /\.patch$/)
  .flatMap(getPatchedFiles)
  .filter(({ filePath }) => NATIVE_SOURCE_PATTERN.test(filePath));

test.each(['.java', '.kt', '.m', '.podspec', '.swift'])(
  'the %s parser detects an error',
  extension => {
    expect(findErrorRanges('call(1, {\n', extension)).not.toEqual([]);
  },
);

test.each(appSourcePaths)('%s parses', filePath => {
  expect(findFileErrorRanges(filePath)).toEqual([]);
});

test('the Podfile parses', () => {
  expect(findErrorRanges(readText('ios/Podfile'), '.podspec')).toEqual([]);
});

// The grammars reject some of the libraries' own code, such as C++ in .mm files.
test.each(patchedSources.map(source => [source.filePath, source.hunkRanges]))(
  'the patched lines of %s parse',
  (filePath, hunkRanges) => {
    const errorRanges = findFileErrorRanges(filePath).filter(errorRange =>
      hunkRanges.some(hunkRange => hasOverlap(errorRange, hunkRange)),
    );
    expect(errorRanges).toEqual([]);
  },
);
