import { decodeLatin1 } from '../bytes';
import { tryParse } from '../values';
import { decodeStream } from './filters';
import { readIndirectObject, readStreamBytes } from './objects';
import { createSyntaxError, parseObject } from './syntax';
import { encodeByteString } from './text';

const NO_ENCRYPTION = {
  decryptString: bytes => bytes,
  decryptStream: bytes => bytes,
};

const isReference = value => value?.objectNumber !== undefined;

function parseObjectStream(bytes, firstObjectOffset) {
  const text = decodeLatin1(bytes);
  const numbers = text.slice(0, firstObjectOffset).match(/\d+/g) ?? [];
  const offsetsByNumber = new Map();
  for (let index = 0; index + 1 < numbers.length; index += 2) {
    const offset = firstObjectOffset + Number(numbers[index + 1]);
    offsetsByNumber.set(Number(numbers[index]), offset);
  }
  return { text, offsetsByNumber };
}

/**
 * Gives access to a PDF's object graph. An object is `{ value }`, plus
 * `objectNumber`, `generation` and `streamOffset` when stored outside an object stream.
 */
export async function openDocument(rangeReader, { trailer, findLocation }) {
  const objectStreams = new Map();
  // null when the document needs a password or an unsupported security handler.
  let decryptor = NO_ENCRYPTION;

  async function readStream(object) {
    if (decryptor === null) {
      throw createSyntaxError(`stream ${object.objectNumber} is encrypted`);
    }
    const length = await getValue(object, 'Length');
    const bytes = await readStreamBytes(
      rangeReader,
      object.streamOffset,
      length,
    );
    return decodeStream(
      decryptor.decryptStream(bytes, object),
      await getValue(object, 'Filter'),
      await getValue(object, 'DecodeParms'),
    );
  }

  async function readObjectStream(streamNumber) {
    const object = await readObject(streamNumber);
    const firstObjectOffset = await getValue(object, 'First');
    return parseObjectStream(await readStream(object), firstObjectOffset);
  }

  async function readCompressedObject(objectNumber, streamNumbers) {
    for (const streamNumber of streamNumbers) {
      if (!objectStreams.has(streamNumber)) {
        // The placeholder ends the recursion of a stream that depends on itself.
        objectStreams.set(streamNumber, undefined);
        const stream = await tryParse(() => readObjectStream(streamNumber));
        objectStreams.set(streamNumber, stream);
      }
      const stream = objectStreams.get(streamNumber);
      const offset = stream?.offsetsByNumber.get(objectNumber);
      if (offset !== undefined) {
        return { value: parseObject(stream.text, offset).value };
      }
    }
    return { value: null };
  }

  async function readObject(objectNumber) {
    const location = await findLocation(objectNumber);
    if (location === null) {
      return { value: null };
    }
    if (location.offset === undefined) {
      return readCompressedObject(objectNumber, location.streamNumbers);
    }
    const object = await readIndirectObject(rangeReader, location.offset);
    if (object.objectNumber !== objectNumber) {
      throw createSyntaxError(
        `expected object ${objectNumber} at offset ${location.offset}, found ${object.objectNumber}`,
      );
    }
    return object;
  }

  /** Resolves to the object under `key` in the dictionary `parent`. A direct value inherits its parent's number. */
  async function getObject(parent, key) {
    const value = parent.value instanceof Map ? parent.value.get(key) : null;
    return isReference(value)
      ? readObject(value.objectNumber)
      : { ...parent, value };
  }

  async function getValue(parent, key) {
    return (await getObject(parent, key)).value;
  }

  /** Resolves to the decrypted bytes of a string, or null if there is none or it cannot be decrypted. */
  async function getStringBytes(parent, key) {
    const object = await getObject(parent, key);
    if (object.value?.byteString === undefined || decryptor === null) {
      return null;
    }
    const bytes = encodeByteString(object.value.byteString);
    // The strings of an object stream are decrypted with the stream.
    return object.objectNumber === undefined
      ? bytes
      : decryptor.decryptString(bytes, object);
  }

  const trailerObject = { value: trailer };
  if (trailer.has('Encrypt')) {
    const encryption = await getValue(trailerObject, 'Encrypt');
    const fileIds = await getValue(trailerObject, 'ID');
    // The ciphers are evaluated only when an encrypted file appears.
    const { createDecryptor } = require('./encryption');
    decryptor =
      (await tryParse(() => createDecryptor(encryption, fileIds))) ?? null;
  }

  return {
    trailer: trailerObject,
    needsPassword: decryptor === null,
    getObject,
    getValue,
    getStringBytes,
    readStream,
  };
}
