import { getNoise } from '../noise';

export const SCENE_SIZE = { width: 900, height: 1200 };

const { width, height } = SCENE_SIZE;
const STEP_PX = 6;

const SKIES = [
  ['#1560BD', '#BFE2FF'],
  ['#2B4F9E', '#FFD9B8'],
  ['#0E7AD4', '#E3F3FF'],
] as const;

/** From the farthest to the nearest. `baseY` and `amplitude` are in pixels. */
const RIDGES = [
  { baseY: 600, amplitude: 250, light: '#F2F7FD', shadow: '#A9C2E2', haze: '#C5DAF2' },
  { baseY: 770, amplitude: 270, light: '#FFFFFF', shadow: '#7C9CC8', haze: '#A9C4E6' },
  { baseY: 900, amplitude: 130, light: '#5E7FAA', shadow: '#46658F', haze: '#89A8CF' },
];

type Context = CanvasRenderingContext2D;
type Point = [x: number, y: number];

function createGradient(
  context: Context,
  [top, bottom]: Point,
  colors: readonly string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

function fillPolygon(context: Context, points: Point[], fill: string | CanvasGradient): void {
  context.beginPath();
  for (const [x, y] of points) context.lineTo(x, y);
  context.fillStyle = fill;
  context.fill();
}

function createSkyline(getY: (x: number) => number): Point[] {
  return Array.from({ length: width / STEP_PX + 1 }, (_, index) => [
    index * STEP_PX,
    getY(index * STEP_PX),
  ]);
}

function fillBelow(context: Context, skyline: Point[], fill: CanvasGradient): void {
  fillPolygon(context, [...skyline, [width, height], [0, height]], fill);
}

function drawRidge(context: Context, ridge: (typeof RIDGES)[number], seed: number): void {
  const { baseY, amplitude } = ridge;
  const getOutline = (x: number): number => 1 - Math.abs(getNoise(x / 620, seed));
  const skyline = createSkyline(
    (x) => baseY - amplitude * (getOutline(x) + 0.07 * getNoise(x / 60, seed + 5)),
  );
  const range: Point = [baseY - amplitude, baseY + 160];
  fillBelow(context, skyline, createGradient(context, range, [ridge.light, ridge.haze]));

  // The faces to the right of each summit are in shadow.
  const shadow = createGradient(context, range, [ridge.shadow, ridge.haze]);
  skyline.forEach(([x, y], index) => {
    const isSummit = getOutline(x) > Math.max(getOutline(x - STEP_PX), getOutline(x + STEP_PX));
    if (!isSummit) return;
    const face = skyline.slice(index);
    const endIndex = face.findIndex(([faceX]) => getOutline(faceX + STEP_PX) > getOutline(faceX));
    const spur = Array.from({ length: 16 }, (_, step): Point => [
      x + step * (3 + 2.5 * getNoise(step / 3, x)),
      y + step * 28,
    ]);
    fillPolygon(
      context,
      [...face.slice(0, endIndex < 0 ? undefined : endIndex), ...spur.reverse()],
      shadow,
    );
  });
}

function drawFir(context: Context, [x, y]: Point, size: number): void {
  for (const tier of [0, 1, 2]) {
    const halfWidth = size * (0.3 - tier * 0.07);
    const bottom = y - tier * size * 0.26;
    const top: Point = [x, bottom - size * 0.5];
    fillPolygon(context, [[x - halfWidth, bottom], top, [x + halfWidth, bottom]], '#1D3A4F');
  }
}

/** Draws a different view for each `sceneIndex`. */
export function drawMountainScene(context: Context, sceneIndex: number): void {
  const sky = SKIES[sceneIndex % SKIES.length] ?? SKIES[0];
  context.fillStyle = createGradient(context, [0, 680], sky);
  context.fillRect(0, 0, width, height);
  RIDGES.forEach((ridge, index) => drawRidge(context, ridge, sceneIndex * 7.3 + index * 2.1 + 0.4));

  const getSlopeY = (x: number): number => 900 + x * 0.15 + 30 * getNoise(x / 700, sceneIndex);
  const snow = createGradient(context, [900, height], ['#FFFFFF', '#CFE0F4']);
  fillBelow(context, createSkyline(getSlopeY), snow);
  for (const x of [40, 105, 160, 690, 760, 815, 880]) {
    drawFir(context, [x, getSlopeY(x) + 26], 130 + 50 * getNoise(x, sceneIndex));
  }
}
