// Prints a JSON array of the [first, last] line ranges of a native source that fail
// to parse. It runs as a process because Jest's runtime cannot load the parser.
//   node findSyntaxErrors.js <extension> < source
const fs = require('node:fs');
const { Language, Parser } = require('web-tree-sitter');

const LANGUAGES_BY_EXTENSION = {
  '.h': 'objc',
  '.java': 'java',
  '.kt': 'kotlin',
  '.m': 'objc',
  '.mm': 'objc',
  '.podspec': 'ruby',
  '.swift': 'swift',
};

const eraseText = text => text.replace(/[^\n]/g, '');

/** The Objective-C grammar knows neither macros nor C++. Lines keep their numbers. */
function preprocessObjectiveC(source) {
  return source
    .replace(/^- ?\(std::shared_ptr[^]*?^}/gm, eraseText)
    .replace(/^RCT_ENUM_CONVERTER\([^]*?Value\)/gm, eraseText)
    .replace(/^RCT_EXPORT_MODULE\(\w*\);?/gm, '')
    .replace(
      /^RCT_(?:\w*(?:REMAP|TYPED)_METHOD\([^,]+,|\w+_METHOD\()([^{]*)\)(\s*\{)/gm,
      '- (void)$1$2',
    )
    .replace(/\bAPI_AVAILABLE\(\w+\([\d.]+\)\)/g, '');
}

function collectErrorRanges(node) {
  if (node.isError || node.isMissing) {
    return [[node.startPosition.row + 1, node.endPosition.row + 1]];
  }
  return node.hasError ? node.children.flatMap(collectErrorRanges) : [];
}

async function printErrorRanges(extension) {
  await Parser.init();
  const grammarPath = require.resolve(
    `tree-sitter-wasms/out/tree-sitter-${LANGUAGES_BY_EXTENSION[extension]}.wasm`,
  );
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  const source = fs.readFileSync(process.stdin.fd, 'utf8');
  const { rootNode } = parser.parse(preprocessObjectiveC(source));
  console.log(JSON.stringify(collectErrorRanges(rootNode)));
}

printErrorRanges(process.argv[2]);
