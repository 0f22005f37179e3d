// Reads an MP4 audio track's codec, channel count and sample rate from its codec
// configuration. The sample entry, which music-metadata reports, is `mp4a` for many
// codecs, is often fixed at 2 channels and cannot hold a rate above 65,535 Hz.
import { createDataView, decodeLatin1 } from '../bytes';
import { findDescendantBox } from './boxes';
import { findSampleTable } from './sampleTables';

const MAX_DESCRIPTION_BYTES = 1024;
// The header of `stsd`, and the size and type of its first sample entry.
const ENTRY_HEADER_BYTES = 16;
// prettier-ignore
const AAC_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
// By channelConfiguration. 0 means that the layout is described elsewhere.
const AAC_CHANNEL_COUNTS = [undefined, 1, 2, 3, 4, 5, 6, 8];
const AacObjectType = { LOW_COMPLEXITY: 2, SBR: 5, PARAMETRIC_STEREO: 29 };
const SBR_SYNC_WORD = 0x2b7;
const PARAMETRIC_STEREO_SYNC_WORD = 0x548;
// By objectTypeIndication. 0x69 and 0x6b stand for any layer of MPEG audio.
// prettier-ignore
const CODEC_NAMES_BY_INDICATION = {
  0x40: 'AAC', 0x66: 'AAC', 0x67: 'AAC', 0x68: 'AAC', 0x69: 'MP3', 0x6b: 'MP3',
  0xa0: 'EVRC', 0xa5: 'AC-3', 0xa6: 'E-AC-3', 0xa9: 'DTS', 0xaa: 'DTS', 0xab: 'DTS',
  0xac: 'DTS', 0xad: 'Opus', 0xc1: 'FLAC', 0xdd: 'Vorbis', 0xe1: 'QCELP',
};
const VORBIS_SIGNATURE = '\x01vorbis';
const MPEG_CODEC_NAMES_BY_LAYER_CODE = { 1: 'MP3', 2: 'MP2', 3: 'MP1' };
const MPEG_MONO_MODE = 3;
// By audio coding mode, without the low-frequency channel.
const AC_3_CHANNEL_COUNTS = [2, 1, 2, 3, 3, 4, 4, 5];
// By bit of E-AC-3's chan_loc, the most significant first.
const E_AC_3_EXTRA_CHANNEL_COUNTS = [1, 1, 2, 2, 2, 1, 1, 2, 2];

/** Bits past the end read as 0. */
function createBitReader(bytes) {
  let bitOffset = 0;
  return {
    bytes,
    skipBits(bitCount) {
      bitOffset += bitCount;
    },
    readBits(bitCount) {
      let value = 0;
      for (const end = bitOffset + bitCount; bitOffset < end; bitOffset++) {
        value =
          value * 2 + ((bytes[bitOffset >> 3] >> (7 - (bitOffset & 7))) & 1);
      }
      return value;
    },
  };
}

/** ISO/IEC 14496-3 AudioSpecificConfig. HE-AAC decodes to a higher rate, and version 2 to stereo. */
function parseAacConfiguration({ readBits }) {
  function readSampleRate() {
    const index = readBits(4);
    return index === 15 ? readBits(24) : AAC_SAMPLE_RATES[index];
  }

  const objectType = readBits(5);
  if (!Object.values(AacObjectType).includes(objectType)) {
    return {};
  }
  let audioSampleRate = readSampleRate();
  const channelCount = AAC_CHANNEL_COUNTS[readBits(4)];
  let isParametricStereo = objectType === AacObjectType.PARAMETRIC_STEREO;
  if (objectType !== AacObjectType.LOW_COMPLEXITY) {
    audioSampleRate = readSampleRate();
  } else if (
    // A backward-compatible stream signals HE-AAC after the three flags of AAC-LC.
    (readBits(14) & 0x7ff) === SBR_SYNC_WORD &&
    readBits(5) === AacObjectType.SBR &&
    readBits(1) === 1
  ) {
    audioSampleRate = readSampleRate();
    isParametricStereo =
      readBits(11) === PARAMETRIC_STEREO_SYNC_WORD && readBits(1) === 1;
  }
  return {
    audioSampleRate,
    audioChannelCount: isParametricStereo ? 2 : channelCount,
  };
}

function parseVorbisConfiguration(bytes) {
  const headerOffset = decodeLatin1(bytes).indexOf(VORBIS_SIGNATURE);
  return headerOffset === -1
    ? {}
    : {
        audioChannelCount: bytes[headerOffset + 11],
        audioSampleRate: createDataView(bytes).getUint32(
          headerOffset + 12,
          true,
        ),
      };
}

/** ISO/IEC 14496-1: an ES descriptor holds a decoder descriptor, which holds the configuration. */
function parseElementaryStream(bits) {
  function skipDescriptorHeader() {
    bits.skipBits(8);
    // Each byte of the size has a flag that another follows.
    while (bits.readBits(8) >= 0x80) {}
  }

  bits.skipBits(32);
  skipDescriptorHeader();
  bits.skipBits(16);
  // The flags announce a stream dependency, a URL and a clock reference.
  const flags = bits.readBits(8);
  bits.skipBits(flags & 0x80 ? 16 : 0);
  bits.skipBits(flags & 0x40 ? bits.readBits(8) * 8 : 0);
  bits.skipBits(flags & 0x20 ? 16 : 0);
  skipDescriptorHeader();
  const codecName = CODEC_NAMES_BY_INDICATION[bits.readBits(8)] ?? 'mp4a';
  bits.skipBits(96);
  skipDescriptorHeader();
  switch (codecName) {
    case 'AAC':
      // music-metadata's name stands, since it tells AAC from ALS and USAC.
      return parseAacConfiguration(bits);
    case 'Vorbis':
      return { codecName, ...parseVorbisConfiguration(bits.bytes) };
    default:
      return { codecName };
  }
}

function readAc3ChannelCount({ readBits }) {
  return AC_3_CHANNEL_COUNTS[readBits(3)] + readBits(1);
}

function parseEnhancedAc3(bits) {
  bits.skipBits(28);
  let audioChannelCount = readAc3ChannelCount(bits);
  bits.skipBits(3);
  if (bits.readBits(4) > 0) {
    for (const channelCount of E_AC_3_EXTRA_CHANNEL_COUNTS) {
      audioChannelCount += bits.readBits(1) * channelCount;
    }
  }
  return { audioChannelCount };
}

function parseSampleRateBox(bits) {
  bits.skipBits(32);
  return { audioSampleRate: bits.readBits(32) };
}

function createChannelCountParser(bitOffset, readChannelCount) {
  return bits => {
    bits.skipBits(bitOffset);
    return { audioChannelCount: readChannelCount(bits) };
  };
}

const readByte = bits => bits.readBits(8);

/** By sample entry type: the type of its configuration box, and that box's parser. */
const CONFIGURATION_FORMATS = new Map([
  ['mp4a', ['esds', parseElementaryStream]],
  ['ipcm', ['srat', parseSampleRateBox]],
  ['fpcm', ['srat', parseSampleRateBox]],
  ['ac-3', ['dac3', createChannelCountParser(10, readAc3ChannelCount)]],
  ['ec-3', ['dec3', parseEnhancedAc3]],
  ['Opus', ['dOps', createChannelCountParser(8, readByte)]],
  // The box is found by its size too, since QuickTime names "alac" once more before it.
  ['alac', ['\0\0\0\x24alac', createChannelCountParser(104, readByte)]],
  [
    'fLaC',
    ['dfLa', createChannelCountParser(164, bits => bits.readBits(3) + 1)],
  ],
]);

/** MPEG audio has no configuration box, so the header of its first frame takes that role. */
async function readMpegConfiguration(rangeReader, sampleTable) {
  const offsetBox = await findDescendantBox(rangeReader, sampleTable, ['stco']);
  const offsetBytes = await rangeReader.readBytes(
    offsetBox.contentStart + 8,
    4,
  );
  const header = await rangeReader.readBytes(
    createDataView(offsetBytes).getUint32(0),
    4,
  );
  return header.length === 4 && header[0] === 0xff
    ? {
        codecName: MPEG_CODEC_NAMES_BY_LAYER_CODE[(header[1] >> 1) & 3],
        audioChannelCount: header[3] >> 6 === MPEG_MONO_MODE ? 1 : 2,
      }
    : {};
}

/** Resolves to those of `codecName`, `audioSampleRate` and `audioChannelCount` that `trackBox` configures. */
export async function readAudioConfiguration(rangeReader, trackBox, codecName) {
  const sampleTable = await findSampleTable(rangeReader, trackBox);
  if (codecName === 'MP3') {
    return readMpegConfiguration(rangeReader, sampleTable);
  }
  const { contentStart, end } = await findDescendantBox(
    rangeReader,
    sampleTable,
    ['stsd'],
  );
  const bytes = await rangeReader.readBytes(
    contentStart,
    Math.min(end - contentStart, MAX_DESCRIPTION_BYTES),
  );
  const text = decodeLatin1(bytes);
  const entryType = text.slice(ENTRY_HEADER_BYTES - 4, ENTRY_HEADER_BYTES);
  if (!CONFIGURATION_FORMATS.has(entryType)) {
    return {};
  }
  const [boxType, parseConfiguration] = CONFIGURATION_FORMATS.get(entryType);
  // The depth of the box differs between MP4 and each version of QuickTime's entry.
  const typeOffset = text.indexOf(boxType, ENTRY_HEADER_BYTES);
  return typeOffset === -1
    ? {}
    : parseConfiguration(
        createBitReader(bytes.subarray(typeOffset + boxType.length)),
      );
}
