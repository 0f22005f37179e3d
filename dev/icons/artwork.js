// The logo, a list rising from a directory, on the 108-unit canvas of an
// Android adaptive icon. It stays inside the 66-unit circle that no mask cuts.
const NAVY = '#183D72';
const ROW_COLORS = ['#22A85A', '#FF7A1A', '#E5384B'];

const DIRECTORY_BACK = '<rect x="30" y="44" width="48" height="26" rx="4"/>';
const DIRECTORY_FRONT =
  '<path d="M30 58a4 4 0 0 1 4-4h12q2 0 3.4 1.4l2.2 2.2q1.4 1.4 3.4 1.4h19a4 4 0 0 1 4 4v10a4 4 0 0 1-4 4H34a4 4 0 0 1-4-4z"/>';
const SHEET = '<rect x="37" y="27" width="34" height="42" rx="3.5"/>';

function drawRows(getMarkerColor, lineColor) {
  return [16, 11, 14]
    .map((lineWidth, index) => {
      const top = 31.5 + index * 7;
      return `
        <rect x="42" y="${top}" width="5" height="5" rx="1.4" fill="${getMarkerColor(index)}"/>
        <rect x="50" y="${top + 1}" width="${lineWidth}" height="3" rx="1.5" fill="${lineColor}"/>`;
    })
    .join('');
}

const COLOR_LOGO = `
  <g fill="#0B6FC2">${DIRECTORY_BACK}</g>
  <g fill="#FFFFFF">${SHEET}</g>
  ${drawRows(index => ROW_COLORS[index], NAVY)}
  <g fill="#1AAEFF">${DIRECTORY_FRONT}</g>`;

// A themed icon keeps only the alpha channel, so gaps separate the shapes.
const MONOCHROME_LOGO = `
  <mask id="logo">
    <g fill="white">${DIRECTORY_BACK}</g>
    <g fill="white" stroke="black" stroke-width="4" paint-order="stroke">${SHEET}${DIRECTORY_FRONT}</g>
    ${drawRows(() => 'black', 'black')}
  </mask>
  <rect width="108" height="108" mask="url(#logo)"/>`;

/** `extent` is the side of the centred part of the canvas that the image shows. */
function createSvg(content, extent) {
  const origin = (108 - extent) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${origin} ${origin} ${extent} ${extent}">${content}</svg>`;
}

module.exports = {
  foreground: createSvg(COLOR_LOGO, 108),
  monochrome: createSvg(MONOCHROME_LOGO, 108),
  squareIcon: createSvg(
    `<rect width="108" height="108" fill="${NAVY}"/>${COLOR_LOGO}`,
    72,
  ),
  roundedIcon: createSvg(
    `<rect x="18" y="18" width="72" height="72" rx="16" fill="${NAVY}"/>${COLOR_LOGO}`,
    78,
  ),
};
