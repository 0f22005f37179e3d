import {
  applyOpacity,
  applyTransform,
  createRidgePath,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawGradientPath,
  drawLine,
  drawPath,
  drawPine,
  drawRectangle,
  drawSky,
  drawWater,
  HEIGHT,
  mixColors,
  repeatShape,
  WIDTH,
} from './shapes';

const BALLOON_COLORS = ['#e63946', '#ffb703', '#2a9d8f', '#7b4bc4', '#fb8500'];

function drawRidges({ random, palette }, { count, topY, spacing, ...ridge }) {
  return repeatShape(count, index => {
    const color = mixColors(palette.far, palette.near, index / count);
    const data = createRidgePath(random, {
      baseY: topY + index * spacing,
      amplitude: 250 - index * 40,
      roughness: 0.45,
      ...ridge,
    });
    return drawGradientPath(data, [
      color,
      mixColors(color, palette.sky.at(-1), 0.45),
    ]);
  });
}

function drawForest(random, { count, baseY, maxHeight, color }) {
  return repeatShape(count, () =>
    drawPine(
      random.between(0, WIDTH),
      baseY + random.between(0, 40),
      random.between(0.5, 1) * maxHeight,
      color,
    ),
  );
}

export function drawMountains(scene) {
  const { random, palette } = scene;
  return [
    drawSky(scene, 560, { x: random.between(300, 900), y: 250 }),
    drawRidges(scene, { count: 5, topY: 540, spacing: 80 }),
    drawForest(random, {
      count: 46,
      baseY: HEIGHT,
      maxHeight: 210,
      color: palette.near,
    }),
  ].join('');
}

export function drawLake(scene) {
  const { random, palette } = scene;
  const shoreY = 580;
  const sunX = random.between(400, 800);
  const ridges = drawRidges(scene, {
    count: 3,
    topY: 470,
    spacing: 50,
    bottomY: shoreY,
  });
  const canoe =
    drawPath('M-80 0q80 44 160 0q-80 12-160 0', '#d6452f') +
    drawRectangle(-8, -26, 18, 34, palette.near, 8) +
    drawCircle(1, -36, 9, palette.near) +
    drawLine('M-24-28L36 30', palette.near, 4);
  return [
    drawSky(scene, 500, { x: sunX, y: 200 }),
    drawWater(scene, shoreY, sunX),
    ridges,
    applyOpacity(
      0.35,
      applyTransform(`translate(0 ${shoreY * 1.7}) scale(1 -.7)`, ridges),
    ),
    repeatShape(90, () =>
      drawPine(
        random.between(0, WIDTH),
        shoreY + 2,
        random.between(25, 70),
        palette.near,
      ),
    ),
    applyTransform(`translate(${random.between(400, 800)} 760)`, canoe),
  ].join('');
}

export function drawWoods(scene) {
  const { random, palette } = scene;
  const layers = repeatShape(5, index => {
    const color = mixColors(palette.far, palette.near, index / 4);
    const baseY = 500 + index * 100;
    return (
      drawForest(random, {
        count: 60 - index * 12,
        baseY,
        maxHeight: 150 + index * 60,
        color,
      }) + drawRectangle(0, baseY, WIDTH, HEIGHT, color)
    );
  });
  return drawSky(scene, 480, { x: random.between(350, 850), y: 270 }) + layers;
}

export function drawBalloons(scene) {
  const { random } = scene;
  const balloons = repeatShape(5, index => {
    const color = random.pick(BALLOON_COLORS);
    const stripes = repeatShape(4, stripe => {
      const radius = 70 - stripe * 19;
      return drawPath(
        `M0-80C${radius * 1.5}-80 ${radius * 1.3} 20 ${radius / 5} 72H${-radius / 5}C${-radius * 1.3} 20 ${-radius * 1.5}-80 0-80`,
        stripe % 2 === 0 ? color : '#fff4e0',
      );
    });
    const basket =
      drawLine('M-12 72l4 20M12 72l-4 20', '#5a3d2b', 1.5) +
      drawRectangle(-10, 90, 20, 15, '#7a5135', 3);
    const x = [180, 1020, 400, 850, 600][index];
    return applyTransform(
      `translate(${x} ${random.between(190, 430)}) scale(${0.35 + index ** 2 * 0.085})`,
      stripes + basket,
    );
  });
  return [
    drawSky(scene, 680, { x: 930, y: 520 }),
    drawRidges(scene, {
      count: 4,
      topY: 720,
      spacing: 60,
      amplitude: 130,
      roughness: 0.3,
    }),
    balloons,
  ].join('');
}

export function drawSailboats(scene) {
  const { random, palette } = scene;
  const sunX = random.between(300, 500);
  const boat =
    drawPath('M0-230Q90-120 105-14H0z', '#fffaf0') +
    drawPath('M-8-200Q-40-90-95-14H-8z', '#f2664f') +
    drawPath('M-110-4H125L95 28H-80z', palette.near);
  return [
    drawSky(scene, 540, { x: sunX, y: 420 }),
    drawWater(scene, 540, sunX),
    applyTransform('translate(190 575) scale(.3)', boat),
    applyTransform('translate(1010 600) scale(.45)', boat),
    applyTransform(
      `translate(${random.between(600, 740)} 720) scale(1.4)`,
      boat,
    ),
  ].join('');
}

export function drawLighthouse(scene) {
  const { palette } = scene;
  const stripes = repeatShape(5, index =>
    drawPath(
      `M${668 - index * 4} ${270 + index * 56}h${64 + index * 8}l4 57h${-72 - index * 8}z`,
      index % 2 === 0 ? '#fff6ea' : '#d8392f',
    ),
  );
  return [
    drawSky(scene, 600, { x: 280, y: 470 }),
    drawWater(scene, 600, 280),
    applyOpacity(0.22, drawPath('M700 238L0 120V330z', '#fff3b0')),
    drawGlow(700, 238, 110, '#fff3b0'),
    stripes,
    drawRectangle(678, 214, 44, 50, '#ffe27a'),
    drawRectangle(656, 260, 88, 12, palette.near, 3),
    drawPath('M668 216l32-40 32 40z', '#d8392f'),
    drawRectangle(760, 490, 130, 70, '#f5e7d3'),
    drawPath('M750 492l24-36h102l24 36z', '#b7452f'),
    drawEllipse(560, 890, 260, 26, mixColors(palette.water, '#ffffff', 0.5)),
    drawGradientPath(
      'M400 900l70-110 30-90 60-40 36-112 300-4 130 26 174-14V900z',
      [mixColors(palette.near, palette.far, 0.35), palette.near],
    ),
  ].join('');
}
