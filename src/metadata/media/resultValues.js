// Maps the result of music-metadata to values by column key.
import { getArtist, TrackType } from 'music-metadata';
import { getCodecName } from './codecNames';

// Players keep private data in comment frames with these descriptions.
const PRIVATE_COMMENT_PATTERN = /^(iTun|Songs-DB|MusicMatch)/;
// The version field of a LAME header has a fixed width, and junk may fill it.
const LAME_VERSION_PATTERN = /^LAME \d\.\d+(\.\d|[abr])?/;
// Containers record other values for these codecs, such as the rate of the encoder's input.
const FIXED_AUDIO_VALUES = new Map([
  ['Opus', { audioSampleRate: 48000 }],
  ['AMR', { audioSampleRate: 8000, audioChannelCount: 1 }],
  ['AMR-WB', { audioSampleRate: 16000, audioChannelCount: 1 }],
]);
const STILL_IMAGE_CODECS = ['JPEG', 'PNG'];
const MIN_MOTION_FRAME_RATE = 1;

const toKilobits = bits => bits / 1000;

/** An audiobook stores its chapter pictures as a video track. */
function isMotionVideo({ type, codecName, video }) {
  return (
    type === TrackType.video &&
    (!STILL_IMAGE_CODECS.includes(codecName) ||
      video?.frameRate >= MIN_MOTION_FRAME_RATE)
  );
}

function selectMainTrack(tracks) {
  const isEnabledByDefault = track =>
    track.flagEnabled !== false && track.flagDefault !== false;
  return tracks.find(isEnabledByDefault) ?? tracks[0];
}

function getDisplayedSize({
  pixelWidth,
  pixelHeight,
  rotation,
  projectionPose,
}) {
  // Matroska records a rotation as the roll of the projection.
  const degrees = Math.abs(rotation ?? projectionPose?.roll);
  return degrees % 180 === 90
    ? { pixelWidth: pixelHeight, pixelHeight: pixelWidth }
    : { pixelWidth, pixelHeight };
}

/** Returns the codecs of all tracks and the properties of the main audio and video track. */
export function getTrackValues(tracks) {
  const videoTracks = tracks.filter(isMotionVideo);
  const audioTracks = tracks.filter(({ type }) => type === TrackType.audio);
  const videoTrack = selectMainTrack(videoTracks);
  const audioTrack = selectMainTrack(audioTracks);
  const audio = audioTrack?.audio;
  return {
    codecs: [...videoTracks, ...audioTracks].map(getCodecName),
    audioBitRate: toKilobits(audioTrack?.bitrate),
    audioSampleRate: audio?.outputSamplingFrequency ?? audio?.samplingFrequency,
    audioChannelCount: audio?.channels,
    ...FIXED_AUDIO_VALUES.get(audioTrack && getCodecName(audioTrack)),
    videoBitRate: toKilobits(videoTrack?.bitrate),
    ...getDisplayedSize(videoTrack?.video ?? {}),
  };
}

/** The library builds the track of a single-stream format last, so an incomplete parse has only `format`. */
function createAudioTrack(format) {
  return {
    type: TrackType.audio,
    codecName: format.codec,
    bitrate: format.bitrate,
    audio: {
      samplingFrequency: format.sampleRate,
      channels: format.numberOfChannels,
    },
  };
}

/** Returns the track values and the duration. */
export function getStreamValues({ format, tracks }) {
  return {
    ...getTrackValues(tracks.length > 0 ? tracks : [createAudioTrack(format)]),
    // The library names WavPack's codec after the decoded audio.
    ...(format.container === 'WavPack' && { codecs: format.container }),
    durationSeconds: format.containerDuration ?? format.duration,
  };
}

function findNativeValue(native, idPattern) {
  const tags = Object.values(native).flat();
  return tags.find(({ id }) => idPattern.test(id))?.value;
}

function getComments({ common, native }) {
  // FFmpeg writes an MP3's comment as user text, and the library does not map Matroska's file comment.
  return (
    findNativeValue(native, /^(TXXX|album):comment$/i) ??
    common.comments
      ?.filter(({ descriptor }) => !PRIVATE_COMMENT_PATTERN.test(descriptor))
      .map(({ text }) => text)
  );
}

function getApplication({ common, format, native }) {
  return (
    findNativeValue(native, /^encoder$/i) ||
    common.encodedBy ||
    common.encoderSettings ||
    (LAME_VERSION_PATTERN.exec(format.tool)?.[0] ?? format.tool)
  );
}

function getYear({ year, releaseDate, recordingDate, originalDate }) {
  const date = releaseDate ?? recordingDate ?? originalDate;
  return year ?? Number(/^\d{4}/.exec(date));
}

/** Returns the values of the tags. `tracks` tells a video's creator from an audio encoder. */
export function getTagValues(result, tracks) {
  const { common } = result;
  const comments = getComments(result);
  const application = getApplication(result);
  const sharedValues = {
    title: common.title,
    authors: getArtist(common) ?? common.albumArtist,
    album: common.album,
    trackNumber: common.trackNumber,
    genre: common.genres,
    releaseYear: getYear(common),
    tags: common.keywords,
    copyright: common.copyright,
  };
  return tracks.some(isMotionVideo)
    ? {
        ...sharedValues,
        comments,
        imageDescription: common.description,
        creatorApplication: application,
      }
    : {
        ...sharedValues,
        // DESCRIPTION is the comment field of the Vorbis specification.
        comments: comments?.length > 0 ? comments : common.description,
        audioEncoder: application,
      };
}
