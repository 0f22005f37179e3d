/* global HermesInternal */
const OPERATIONS = {
  getEngineRelease: () =>
    HermesInternal.getRuntimeProperties()['OSS Release Version'],
  echoArguments: (input, files) => ({ input, files }),
  getLocalHour: ({ time }) => new Date(time).getHours(),
  decodeFiles: ({ label }, files) =>
    Object.values(files).map(bytes => new TextDecoder(label).decode(bytes)),
  encodeText: ({ text }) => new TextEncoder().encode(text),
  matchGroups: ({ pattern, text }) => text.match(new RegExp(pattern)).groups,
  recordTaskOrder: () =>
    new Promise(resolve => {
      const order = [];
      setTimeout(() => resolve([...order, 'delayed timer']), 200);
      setTimeout(() => order.push('timer'), 0);
      setImmediate(() => order.push('immediate'));
    }),
  throwError: () => Promise.reject(new Error('expected failure')),
  stayPending: () => new Promise(() => {}),
};

export default ({ input, files }) => OPERATIONS[input.operation](input, files);
