// Babel rewrites named groups in literals. This covers `new RegExp(text)`.
const NativeRegExp = RegExp;
// An escape, a character class, or the start of a capturing group.
const PATTERN_TOKEN = /\\[^]|\[(?:\\[^]|[^\]\\])*\]|\(\?<(\w+)>|\((?!\?)/g;

function createRegExp(pattern, flags) {
  if (typeof pattern !== 'string' || !/\(\?<\w/.test(pattern)) {
    return new NativeRegExp(pattern, flags);
  }
  const groupNames = [];
  const unnamedPattern = pattern.replace(PATTERN_TOKEN, (token, name) => {
    if (!token.startsWith('(')) {
      return token;
    }
    groupNames.push(name);
    return '(';
  });
  const regExp = new NativeRegExp(unnamedPattern, flags);
  regExp.exec = text => {
    const match = NativeRegExp.prototype.exec.call(regExp, text);
    if (match !== null) {
      match.groups = Object.fromEntries(
        groupNames
          .map((name, index) => [name, match[index + 1]])
          .filter(([name]) => name !== undefined),
      );
    }
    return match;
  };
  return regExp;
}

createRegExp.prototype = NativeRegExp.prototype;
globalThis.RegExp = createRegExp;
