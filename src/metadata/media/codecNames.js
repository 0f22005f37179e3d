// Each pattern matches how music-metadata names a codec in some container: a
// description, an MP4 sample entry, a Matroska codec ID, an AVI FourCC or a WAVE format.
const CODEC_PATTERNS = [
  ['H.264', /^(avc[13]|[hx]264|dva[1v])$|ISO\/AVC/i],
  ['HEVC', /^(hvc1|hev1|[hx]265|dvh[1e])$|HEVC/i],
  ['AV1', /^(V_)?AV0?1$/i],
  ['VP8', /^(V_)?VP0?80?$/i],
  ['VP9', /^(V_)?VP0?90?$/i],
  ['ProRes', /^ap(c[hnso]|4[hx]|r[hn])$|PRORES/],
  ['MPEG-4', /^(xvid|divx|dx50|fmp4|mp4v|MPEG-4 Visual)$|^V_MPEG4\/ISO/i],
  ['MPEG-2', /^(V_MPEG2|mpg2|m2v1|MPEG-2 Video)$/i],
  ['H.263', /^[hs]263$/i],
  ['Motion JPEG', /^(V_MJPEG|jpeg|mjp[abg])$/i],
  ['DV', /^dv(sd|c |cp|25|50|pp)$/],
  ['Theora', /theora/i],
  ['AAC', /AAC/],
  ['ALAC', /ALAC|Apple Lossless/i],
  ['MP3', /layer ?3|MPEG\/L3/i],
  ['MP2', /layer ?2|MPEG\/L2/i],
  ['FLAC', /FLAC/i],
  ['Opus', /opus/i],
  ['Vorbis', /vorbis/i],
  ['Speex', /speex/i],
  ['E-AC-3', /^(A_)?E-?AC-?3/],
  ['AC-3', /^(A_)?AC-?3|^DVM$/i],
  ['AMR', /^samr$/],
  ['DTS', /^(A_)?DTS/],
  ['WMA', /^WMA|Windows Media Audio/],
  ['WMV', /^WMV|Windows Media Video/i],
  ['ADPCM', /ADPCM|^IMA/],
  ['A-law', /^a-?law|G\.711 a-law/i],
  ['µ-law', /^m?u-?law|G\.711 mu-law/i],
  ['PCM', /^(A_)?L?PCM|IEEE_FLOAT|^not compressed|floating point/i],
];
// Printable text, except Matroska's IDs for "a Windows codec".
const CODEC_NAME_PATTERN = /^(?!MS\/)[ -~]+$/;

/** Returns the common name of a track's codec, or else the name that the file gives. */
export function getCodecName({ codecName, codecId }) {
  for (const name of [codecName, codecId]) {
    const match =
      name && CODEC_PATTERNS.find(([, pattern]) => pattern.test(name));
    if (match) {
      return match[0];
    }
  }
  // The library puts an unknown MP4 sample entry in angle brackets.
  const name = codecName?.replace(/^<(.*)>$/, '$1');
  return CODEC_NAME_PATTERN.test(name) ? name : undefined;
}
