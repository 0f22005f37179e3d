import {
  applyTransform,
  drawBand,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawLine,
  drawSky,
  HEIGHT,
  mixColors,
  repeatShape,
  WIDTH,
} from './shapes';

const PETAL_COLORS = ['#ff5d8f', '#ffb703', '#ff7a45', '#b388ff', '#fff7f0'];

function drawFlower({ x, y, radius, color, ringCount }) {
  const rings = repeatShape(ringCount, ring => {
    const length = radius * (1 - ring / (ringCount + 1));
    const ringColor = mixColors(
      mixColors(color, '#7a1040', 0.22),
      '#ffffff',
      ring * 0.13,
    );
    return repeatShape(14, index =>
      applyTransform(
        `rotate(${(index + ring / 2) * (360 / 14)})`,
        drawEllipse(
          length * 0.55,
          0,
          length * 0.45,
          length * 0.14,
          mixColors(ringColor, color, (index % 2) * 0.4),
        ),
      ),
    );
  });
  return (
    drawLine(
      `M${x} ${y}Q${x + radius / 2} ${y + 200} ${x} ${HEIGHT + 40}`,
      '#2f7d4a',
      radius / 14,
    ) +
    applyTransform(
      `translate(${x} ${y})`,
      rings +
        drawCircle(0, 0, radius * 0.18, '#f6b21b') +
        drawCircle(0, 0, radius * 0.11, '#a85d12'),
    )
  );
}

export function drawBloom({ random, palette }) {
  return [
    drawBand(0, HEIGHT, [mixColors(palette.water, '#4f9d5d', 0.55), '#0c2f26']),
    repeatShape(26, () =>
      drawGlow(
        random.between(0, WIDTH),
        random.between(0, HEIGHT),
        random.between(30, 120),
        random.pick(['#8fd18a', palette.sky[1]]),
      ),
    ),
    drawFlower({
      x: 190,
      y: 690,
      radius: 150,
      color: random.pick(PETAL_COLORS),
      ringCount: 3,
    }),
    drawFlower({
      x: 1030,
      y: 610,
      radius: 170,
      color: random.pick(PETAL_COLORS),
      ringCount: 3,
    }),
    drawFlower({
      x: 600,
      y: 410,
      radius: 320,
      color: palette.blossom,
      ringCount: 4,
    }),
  ].join('');
}

export function drawMeadow(scene) {
  const { random } = scene;
  const flowerCount = 110;
  return [
    drawSky(scene, 520, { x: random.between(300, 900), y: 230 }),
    drawEllipse(250, 620, 700, 190, '#9ccb72'),
    drawEllipse(1000, 660, 700, 190, '#74b560'),
    drawBand(600, HEIGHT, ['#74b560', '#1f5f3c']),
    repeatShape(flowerCount, index => {
      const depth = (index / flowerCount) ** 2;
      return drawFlower({
        x: random.between(0, WIDTH),
        y: 560 + depth * 310,
        radius: 12 + depth * 58,
        color: random.pick(PETAL_COLORS),
        ringCount: 2,
      });
    }),
  ].join('');
}
