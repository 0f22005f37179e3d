// Maps the result of music-metadata to values by column key.
import { getArtist, TrackType } from 'music-metadata';
import { getCodecName } from './codecNames';

// iTunes and MediaMonkey keep private data in comment frames with these descriptions.
const PRIVATE_COMMENT_PATTERN = /^(iTun|Songs-DB)/;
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
  const isPlayed = track =>
    track.flagEnabled !== false && track.flagDefault !== false;
  return tracks.find(isPlayed) ?? tracks[0];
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
    durationSeconds: format.containerDuration ?? format.duration,
  };
}

function getYear({ year, releaseDate, recordingDate, originalDate }) {
  const date = releaseDate ?? recordingDate ?? originalDate;
  return year ?? Number(/^\d{4}/.exec(date));
}

/** Returns the values of the tags. `tracks` tells a video's creator from an audio encoder. */
export function getTagValues({ common, format }, tracks) {
  const application = common.encodedBy ?? common.encoderSettings;
  return {
    title: common.title,
    authors: getArtist(common) ?? common.albumArtist,
    album: common.album,
    trackNumber: common.trackNumber,
    genre: common.genres,
    releaseYear: getYear(common),
    comments: common.comments
      ?.filter(({ descriptor }) => !PRIVATE_COMMENT_PATTERN.test(descriptor))
      .map(({ text }) => text),
    tags: common.keywords,
    imageDescription: common.description,
    copyright: common.copyright,
    ...(tracks.some(isMotionVideo)
      ? { creatorApplication: application }
      : { audioEncoder: application ?? format.tool }),
  };
}
