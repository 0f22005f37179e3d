import fc from 'fast-check';
import { runOnHermes } from './runOnHermes';

function runOperation(operation, input, options) {
  return runOnHermes({
    entryPath: require.resolve('./harness.entry'),
    input: { operation, ...input },
    ...options,
  });
}

test('runs the entry on Hermes', async () => {
  expect(await runOperation('getEngineRelease')).toBe('0.12.0');
});

test('passes text and bytes in both directions unchanged', async () => {
  const text = 'é\u2028😀\ud800';
  const files = { 'a.bin': Uint8Array.of(0, 128, 255) };
  const result = await runOperation('echoArguments', { text }, { files });
  expect(result.input.text).toBe(text);
  expect(result.files).toEqual(files);
});

test('applies timeZone', async () => {
  const options = { timeZone: 'Asia/Tokyo' };
  expect(await runOperation('getLocalHour', { time: 0 }, options)).toBe(9);
});

test('rejects when the entry rejects', async () => {
  await expect(runOperation('throwError')).rejects.toThrow('expected failure');
});

test('rejects when the entry never settles', async () => {
  await expect(runOperation('stayPending')).rejects.toThrow(
    'no completion line',
  );
});

test.each(['utf-8', 'macintosh'])('decodes %s like Node', async label => {
  const samples = [
    new TextEncoder().encode('\ufeffCafé 이소라 😀'),
    ...fc.sample(fc.uint8Array({ minLength: 64 }), { seed: 1, numRuns: 200 }),
  ];
  const files = { ...samples };
  expect(await runOperation('decodeFiles', { label }, { files })).toEqual(
    samples.map(bytes => new TextDecoder(label).decode(bytes)),
  );
});

test('refuses East Asian encodings, as the phone does', async () => {
  const files = { 'a.txt': Uint8Array.of(65) };
  await expect(
    runOperation('decodeFiles', { label: 'shift_jis' }, { files }),
  ).rejects.toThrow('unsupported label');
});

test('encodes UTF-8 like Node', async () => {
  const text = 'aé이😀\udc00';
  expect([...(await runOperation('encodeText', { text }))]).toEqual([
    ...Buffer.from(text),
  ]);
});

test('supports named groups in a constructed pattern', async () => {
  const input = { pattern: '([(])(?:x)(?<year>\\d+)', text: '(x2024' };
  expect(await runOperation('matchGroups', input)).toEqual({ year: '2024' });
});

test('runs setImmediate first and timers in order of due time', async () => {
  expect(await runOperation('recordTaskOrder')).toEqual([
    'immediate',
    'timer',
    'delayed timer',
  ]);
});
