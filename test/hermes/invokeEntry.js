/* global print */
import { fromByteArray, toByteArray } from 'base64-js';

function encodeBytes(_key, value) {
  return value instanceof Uint8Array
    ? { bytesAsBase64: fromByteArray(value) }
    : value;
}

/** `print` writes UTF-8, which cannot carry a lone surrogate. */
function escapeNonAscii(json) {
  return json.replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Runs inside the VM. Prints the outcome of the entry function as one completion line. */
export async function invokeEntry(loadEntryFunction) {
  const { completionPrefix, input, files } = JSON.parse(global.invocationJson);
  global.invocationJson = null;
  let outcomeJson;
  try {
    for (const name of Object.keys(files)) {
      files[name] = toByteArray(files[name]);
    }
    const result = await loadEntryFunction()({ input, files });
    outcomeJson = JSON.stringify({ result }, encodeBytes);
  } catch (error) {
    outcomeJson = JSON.stringify({ error: String(error?.stack ?? error) });
  }
  print(completionPrefix + escapeNonAscii(outcomeJson));
}
