// The standard security handler (ISO 32000-2, 7.6) for files that every viewer
// opens without asking: those whose user password is empty. No other password is tried.
import { cbc, ecb } from '@noble/ciphers/aes.js';
import { md5 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { hexToBytes } from '@noble/hashes/utils.js';
import { createTimeSlicer } from '../../runtime/timeSlicer';
import { concatenateBytes, decodeLatin1 } from '../bytes';
import { applyRc4 } from './rc4';
import { createSyntaxError } from './syntax';
import { encodeByteString } from './text';

const PADDED_EMPTY_PASSWORD = hexToBytes(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
);
const AES_BLOCK_BYTES = 16;
const AES_SALT = encodeByteString('sAlT');
const NO_PADDING = { disablePadding: true };

const getBytes = (dictionary, key) =>
  encodeByteString(dictionary.get(key).byteString);

const encodeLittleEndian = (value, length) =>
  new Uint8Array(length).map((_byte, index) => value >> (8 * index));

const startsWithBytes = (bytes, prefix) =>
  prefix.every((byte, index) => byte === bytes[index]);

function getKeyLength(encryption) {
  const version = encryption.get('V');
  if (version === 4) {
    return 16;
  }
  return version >= 2 ? (encryption.get('Length') ?? 40) / 8 : 5;
}

/** Algorithms 4 and 5: the start of the U entry that `fileKey` produces. */
function computeUserEntry(fileKey, revision, fileId) {
  if (revision === 2) {
    return applyRc4(fileKey, PADDED_EMPTY_PASSWORD);
  }
  let bytes = md5(concatenateBytes([PADDED_EMPTY_PASSWORD, fileId]));
  for (let round = 0; round < 20; round++) {
    const roundKey = fileKey.map(byte => byte ^ round);
    bytes = applyRc4(roundKey, bytes);
  }
  return bytes;
}

/** Algorithm 2, for revisions 2 to 4. Returns null if the user password is not empty. */
function deriveMd5FileKey(encryption, fileId) {
  const revision = encryption.get('R');
  const keyLength = getKeyLength(encryption);
  const hashKey = bytes => md5(bytes).subarray(0, keyLength);
  const hasPlainMetadata =
    revision >= 4 && encryption.get('EncryptMetadata') === false;
  let fileKey = hashKey(
    concatenateBytes([
      PADDED_EMPTY_PASSWORD,
      getBytes(encryption, 'O').subarray(0, 32),
      encodeLittleEndian(encryption.get('P'), 4),
      fileId,
      encodeLittleEndian(-1, hasPlainMetadata ? 4 : 0),
    ]),
  );
  for (let round = 0; revision >= 3 && round < 50; round++) {
    fileKey = hashKey(fileKey);
  }
  const userEntry = computeUserEntry(fileKey, revision, fileId);
  return startsWithBytes(getBytes(encryption, 'U'), userEntry) ? fileKey : null;
}

/** Algorithm 2.B. Revision 5 stops after the first hash. */
async function hashEmptyPassword(salt, revision) {
  const timeSlicer = createTimeSlicer();
  let hash = sha256(salt);
  let isComplete = revision === 5;
  for (let roundCount = 1; !isComplete; roundCount++) {
    const cipher = cbc(hash.slice(0, 16), hash.slice(16, 32), NO_PADDING);
    const encrypted = cipher.encrypt(concatenateBytes(Array(64).fill(hash)));
    const byteSum = encrypted.subarray(0, 16).reduce((sum, byte) => sum + byte);
    hash = [sha256, sha384, sha512][byteSum % 3](encrypted);
    isComplete = roundCount >= 64 && encrypted.at(-1) <= roundCount - 32;
    if (timeSlicer.isExpired()) {
      await timeSlicer.yieldControl();
    }
  }
  return hash.slice(0, 32);
}

/** Algorithm 2.A, for revisions 5 and 6. Resolves to null if the user password is not empty. */
async function deriveSha2FileKey(encryption) {
  const keySalt = getBytes(encryption, 'U').subarray(40, 48);
  const intermediateKey = await hashEmptyPassword(keySalt, encryption.get('R'));
  const fileKey = cbc(
    intermediateKey,
    new Uint8Array(AES_BLOCK_BYTES),
    NO_PADDING,
  ).decrypt(getBytes(encryption, 'UE').subarray(0, 32));
  // Algorithm 13 verifies the key without a second, equally slow password hash.
  const permissions = ecb(fileKey, NO_PADDING).decrypt(
    getBytes(encryption, 'Perms').subarray(0, AES_BLOCK_BYTES),
  );
  return decodeLatin1(permissions, 9, 12) === 'adb' ? fileKey : null;
}

/** Algorithm 1. */
function deriveObjectKey(fileKey, { objectNumber, generation }, salt) {
  return md5(
    concatenateBytes([
      fileKey,
      encodeLittleEndian(objectNumber, 3),
      encodeLittleEndian(generation, 2),
      salt,
    ]),
  ).subarray(0, fileKey.length + 5);
}

function decryptAes(key, bytes) {
  const initializationVector = bytes.subarray(0, AES_BLOCK_BYTES);
  const encrypted = bytes.subarray(AES_BLOCK_BYTES);
  return encrypted.length === 0
    ? encrypted
    : cbc(key, initializationVector).decrypt(encrypted);
}

/** `filterKey` is StrF for strings and StmF for streams. */
function getCryptMethod(encryption, filterKey) {
  if (encryption.get('V') < 4) {
    return 'V2';
  }
  const filterName = encryption.get(filterKey) ?? 'Identity';
  return filterName === 'Identity'
    ? 'None'
    : encryption.get('CF').get(filterName).get('CFM');
}

function decryptBytes(bytes, object, fileKey, method) {
  switch (method) {
    case 'None':
      return bytes;
    case 'V2':
      return applyRc4(deriveObjectKey(fileKey, object, []), bytes);
    case 'AESV2':
      return decryptAes(deriveObjectKey(fileKey, object, AES_SALT), bytes);
    case 'AESV3':
      return decryptAes(fileKey, bytes);
    default:
      throw createSyntaxError(`unsupported CFM ${method}`);
  }
}

/**
 * Resolves to `{ decryptString(bytes, object), decryptStream(bytes, object) }` for
 * the Encrypt dictionary, or to null if the file needs a password or a certificate.
 */
export async function createDecryptor(encryption, fileIds) {
  if (encryption.get('Filter') !== 'Standard') {
    return null;
  }
  const fileId = encodeByteString(fileIds?.[0]?.byteString ?? '');
  const fileKey =
    encryption.get('R') >= 5
      ? await deriveSha2FileKey(encryption)
      : deriveMd5FileKey(encryption, fileId);
  const stringMethod = getCryptMethod(encryption, 'StrF');
  const streamMethod = getCryptMethod(encryption, 'StmF');
  // With both methods None, the password protects only attachments.
  if (
    fileKey === null &&
    (stringMethod !== 'None' || streamMethod !== 'None')
  ) {
    return null;
  }
  const isPlainStream = object =>
    object.value.get('Type') === 'Metadata' &&
    encryption.get('EncryptMetadata') === false;
  return {
    decryptString: (bytes, object) =>
      decryptBytes(bytes, object, fileKey, stringMethod),
    decryptStream: (bytes, object) =>
      isPlainStream(object)
        ? bytes
        : decryptBytes(bytes, object, fileKey, streamMethod),
  };
}
