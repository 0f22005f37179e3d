import {
  applyOpacity,
  applyTransform,
  createRidgePath,
  drawBand,
  drawCircle,
  drawEllipse,
  drawLine,
  drawPath,
  drawRectangle,
  drawSky,
  drawWater,
  HEIGHT,
  mixColors,
  repeatShape,
  WIDTH,
} from './shapes';

const WALL_COLORS = [
  '#fff3df',
  '#f9d57e',
  '#f4a996',
  '#bfe0e6',
  '#fffaf2',
  '#f2c6a0',
  '#8fb9dd',
];
const TILE_COLORS = [
  ['#17489c', '#6fa3dd', '#f2b92f'],
  ['#0f6f68', '#7cc4ae', '#e8743b'],
];

function drawHouse({ random, palette }, { x, y, width, height, haze }) {
  const applyLight = color =>
    mixColors(
      mixColors(color, palette.far, haze),
      palette.near,
      palette.hasStars ? 0.62 : 0,
    );
  const unit = width / 10;
  const rowCount = Math.floor(height / (unit * 3));
  const windows = repeatShape(rowCount * 3, index => {
    const isLit = palette.hasStars && random.between(0, 1) < 0.5;
    return drawRectangle(
      x + unit * (1.2 + (index % 3) * 2.7),
      y + unit * (1 + Math.floor(index / 3) * 3),
      unit * 1.2,
      unit * 1.9,
      isLit ? '#ffd76e' : applyLight('#35507a'),
      unit * 0.2,
    );
  });
  return [
    drawRectangle(x, y, width, height, applyLight(random.pick(WALL_COLORS))),
    applyOpacity(
      0.14,
      drawRectangle(x + unit * 8.8, y, unit * 1.2, height, palette.near),
    ),
    windows,
    drawPath(
      `M${x - unit * 0.4} ${y}l${unit * 1.8} ${-unit * 2}h${unit * 7.2}l${unit * 1.8} ${unit * 2}z`,
      applyLight(random.pick(['#d9583b', '#c24a32', '#e8744a'])),
    ),
  ].join('');
}

export function drawRooftops(scene) {
  const { random } = scene;
  const slope = random.pick([-0.16, 0.16]);
  const rows = repeatShape(6, row => {
    const width = 70 + row * 18;
    return repeatShape(Math.ceil(WIDTH / width) + 1, index => {
      const x = (index - (row % 2) / 2) * width;
      const y =
        370 + row * 92 + (x - WIDTH / 2) * slope + random.between(-28, 28);
      return drawHouse(scene, {
        x,
        y,
        width,
        height: 300,
        haze: 0.45 - row * 0.09,
      });
    });
  });
  return drawSky(scene, 460, { x: WIDTH / 2 + slope * 1700, y: 210 }) + rows;
}

export function drawTram(scene) {
  const { random } = scene;
  const bodyColor = scene.palette.hasStars ? '#e2452f' : '#ffc20e';
  const tram = [
    drawLine('M20-250L130-420', '#2b2b36', 5),
    drawCircle(-130, 60, 34, '#22222b'),
    drawCircle(130, 60, 34, '#22222b'),
    drawRectangle(-200, -256, 400, 40, '#e9e4da', 18),
    drawRectangle(-270, -226, 540, 180, '#fffaf0', 26),
    drawRectangle(-282, -232, 564, 20, '#8c3b2a', 10),
    repeatShape(7, index =>
      drawRectangle(
        -248 + index * 72,
        -190,
        62,
        104,
        scene.palette.hasStars ? '#ffe08a' : '#3c6482',
        12,
      ),
    ),
    drawRectangle(-278, -70, 556, 120, bodyColor, 16),
    drawRectangle(-278, -40, 556, 7, '#fffaf0'),
    drawRectangle(-292, 38, 584, 18, '#33333f', 8),
    drawCircle(262, -4, 13, '#fffbe6'),
  ].join('');
  return [
    drawSky(scene, 400, { x: 900, y: 110 }),
    repeatShape(6, index =>
      drawHouse(scene, {
        x: index * 210 - 30,
        y: random.between(170, 300),
        width: 210,
        height: 640,
        haze: 0.12,
      }),
    ),
    drawBand(770, HEIGHT, ['#8b8794', '#4e4b5c']),
    drawLine('M0 812H1200M0 834H1200', '#d5d2da', 4),
    drawLine('M0 290Q600 315 1200 300', '#2b2b36', 3),
    applyTransform('translate(600 724)', tram),
  ].join('');
}

export function drawBridge(scene) {
  const { random, palette } = scene;
  const color = mixColors('#d2402c', palette.near, 0.15);
  const sunX = random.between(520, 680);
  const getCableY = x => 500 - 290 * (((x + 300) % 600) / 300 - 1) ** 2;
  const hangers = repeatShape(61, index =>
    drawLine(`M${index * 20} ${getCableY(index * 20)}V530`, color, 2),
  );
  const towers = repeatShape(2, index =>
    applyTransform(
      `translate(${300 + index * 600} 0)`,
      drawLine('M-15 200V670M15 200V670', color, 10) +
        repeatShape(7, level =>
          drawLine(`M-15 ${215 + level * 64}l30 56m0-56l-30 56`, color, 4),
        ),
    ),
  );
  return [
    drawSky(scene, 620, { x: sunX, y: 370 }),
    drawPath(
      createRidgePath(random, { baseY: 615, amplitude: 60, roughness: 0.35 }),
      palette.far,
    ),
    drawWater(scene, 620, sunX),
    hangers,
    drawLine(
      'M-300 210Q0 790 300 210Q600 790 900 210Q1200 790 1500 210',
      color,
      6,
    ),
    drawRectangle(0, 526, WIDTH, 20, color),
    towers,
  ].join('');
}

export function drawTiles({ random, palette }) {
  const [darkColor, lightColor, accentColor] =
    TILE_COLORS[palette.hasStars ? 1 : 0];
  const petalCount = random.pick([8, 12]);
  const tile = [
    repeatShape(4, index =>
      applyTransform(
        `rotate(${index * 90})`,
        drawPath('M150 150H70A80 80 0 0 1 150 70z', darkColor) +
          drawPath('M150 150H112A38 38 0 0 1 150 112z', accentColor) +
          drawPath('M150-26L122 0l28 26z', lightColor),
      ),
    ),
    repeatShape(petalCount, index =>
      applyTransform(
        `rotate(${(index * 360) / petalCount})`,
        drawEllipse(
          66,
          0,
          44,
          130 / petalCount,
          index % 2 === 0 ? darkColor : lightColor,
        ),
      ),
    ),
    drawCircle(0, 0, 24, accentColor),
    drawLine('M-150-150h300v300h-300z', '#d9d2c0', 3),
  ].join('');
  return (
    drawRectangle(0, 0, WIDTH, HEIGHT, '#fbf7ec') +
    repeatShape(15, index =>
      applyTransform(
        `translate(${(index % 5) * 300} ${150 + Math.floor(index / 5) * 300})`,
        tile,
      ),
    )
  );
}
