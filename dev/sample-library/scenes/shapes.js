// SVG building blocks. A scene is drawn on a WIDTH × HEIGHT canvas.

export const WIDTH = 1200;
export const HEIGHT = 900;

/** `sky` runs from the zenith to the horizon. `far` and `near` tint the land. */
export const PALETTES = {
  dawn: {
    sky: ['#6c7fc4', '#f2a7b3', '#ffe3b8'],
    sun: '#fff6dc',
    far: '#b79ac4',
    near: '#2f3566',
    water: '#5e6fb0',
    blossom: '#ff5d8f',
  },
  noon: {
    sky: ['#1f7fd6', '#6fc0f2', '#dff3ff'],
    sun: '#fffbe6',
    far: '#9cc3dd',
    near: '#17493f',
    water: '#0f86b3',
    blossom: '#ffc21a',
  },
  golden: {
    sky: ['#4aa3c7', '#ffd9a0', '#ffb65c'],
    sun: '#fffbe0',
    far: '#e0a273',
    near: '#43302f',
    water: '#2b7690',
    blossom: '#ff7a45',
  },
  sunset: {
    sky: ['#4b2c7f', '#ee5d6c', '#ffc371'],
    sun: '#fff1c1',
    far: '#c4587a',
    near: '#26163f',
    water: '#4a2a72',
    blossom: '#e63958',
  },
  mist: {
    sky: ['#8fbfc4', '#cfe6dc', '#f7f3df'],
    sun: '#ffffff',
    far: '#a9cbc2',
    near: '#123c3c',
    water: '#3f8583',
    blossom: '#b388ff',
  },
  night: {
    sky: ['#060b2b', '#1b2a6b', '#5160a8'],
    sun: '#f1f4ff',
    far: '#36448a',
    near: '#070b22',
    water: '#0d1544',
    blossom: '#fff7f0',
    hasStars: true,
  },
};

export const repeatShape = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

export const drawRectangle = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const drawEllipse = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const drawCircle = (x, y, radius, fill) =>
  drawEllipse(x, y, radius, radius, fill);

export const drawPath = (data, fill) => `<path d="${data}" fill="${fill}"/>`;

export const drawLine = (data, color, width) =>
  `<path d="${data}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`;

export const applyOpacity = (opacity, shapes) =>
  `<g opacity="${opacity}">${shapes}</g>`;

export const applyTransform = (transform, shapes) =>
  `<g transform="${transform}">${shapes}</g>`;

/** Interpolates two #rrggbb colours; `ratio` 0 gives the first. */
export function mixColors(firstColor, secondColor, ratio) {
  const channels = [1, 3, 5].map(offset => {
    const getChannel = color => parseInt(color.slice(offset, offset + 2), 16);
    const value =
      getChannel(firstColor) * (1 - ratio) + getChannel(secondColor) * ratio;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** Fills the path `data` with a top-to-bottom gradient. */
export function drawGradientPath(data, colors) {
  const id = `gradient${colors.join('').replaceAll('#', '')}`;
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>${drawPath(data, `url(#${id})`)}`;
}

export const drawBand = (top, bottom, colors) =>
  drawGradientPath(`M0 ${top}H${WIDTH}V${bottom}H0z`, colors);

export function drawGlow(x, y, radius, color) {
  const id = `glow${color.slice(1)}`;
  return `<radialGradient id="${id}"><stop stop-color="${color}" stop-opacity=".8"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>${drawCircle(x, y, radius, `url(#${id})`)}`;
}

function drawCloud(random, color) {
  const x = random.between(0, WIDTH);
  const y = random.between(60, 330);
  const streaks = repeatShape(4, index =>
    drawRectangle(
      x + random.between(-130, 20),
      y + index * 14,
      random.between(120, 280),
      24,
      color,
      12,
    ),
  );
  return applyOpacity(random.between(0.2, 0.5), streaks);
}

function drawStar(random) {
  const star = drawCircle(
    random.between(0, WIDTH),
    random.between(0, 560),
    random.between(0.7, 2.2),
    '#ffffff',
  );
  return applyOpacity(random.between(0.3, 1), star);
}

export function drawSky({ random, palette }, horizonY, sun) {
  return [
    drawRectangle(0, 0, WIDTH, HEIGHT, palette.sky.at(-1)),
    drawBand(0, horizonY, palette.sky),
    palette.hasStars ? repeatShape(220, () => drawStar(random)) : '',
    drawGlow(sun.x, sun.y, palette.hasStars ? 130 : 300, palette.sun),
    drawCircle(sun.x, sun.y, 54, palette.sun),
    palette.hasStars
      ? ''
      : repeatShape(4, () => drawCloud(random, palette.sun)),
  ].join('');
}

export function drawWater({ random, palette }, horizonY, sunX) {
  const ripples = repeatShape(90, index => {
    const depth = random.between(0, 1) ** 1.5;
    const spread = index % 3 === 0 ? WIDTH : 40 + depth * 130;
    const width = random.between(20, 70) * (1 + depth);
    const x = sunX + random.between(-spread, spread) - width / 2;
    const y = horizonY + 4 + depth * (HEIGHT - horizonY);
    return applyOpacity(
      random.between(0.15, 0.6),
      drawRectangle(x, y, width, 2 + depth * 4, palette.sun, 3),
    );
  });
  const shallowColor = mixColors(palette.sky.at(-1), palette.water, 0.5);
  return drawBand(horizonY, HEIGHT, [shallowColor, palette.water]) + ripples;
}

/** Returns the path data of a skyline made by midpoint displacement. */
export function createRidgePath(
  random,
  { baseY, amplitude, roughness, bottomY = HEIGHT },
) {
  let heights = Array.from({ length: 5 }, () => random.between(0, amplitude));
  for (let level = 1; level <= 5; level++) {
    const offset = amplitude * roughness ** level;
    heights = heights.flatMap((height, index, all) =>
      index === 0
        ? height
        : [
            (all[index - 1] + height) / 2 + random.between(-offset, offset),
            height,
          ],
    );
  }
  const points = heights.map(
    (height, index) =>
      `${(index * WIDTH) / (heights.length - 1)} ${Math.min(bottomY, baseY - height)}`,
  );
  return `M0 ${bottomY}L${points.join('L')}L${WIDTH} ${bottomY}z`;
}

export function drawPine(x, baseY, height, color) {
  return repeatShape(5, tier => {
    const top = baseY - height + (tier * height) / 6.5;
    const halfWidth = height * (0.09 + tier * 0.035);
    return drawPath(
      `M${x} ${top}l${halfWidth} ${height * 0.39}h${-2 * halfWidth}z`,
      color,
    );
  });
}
