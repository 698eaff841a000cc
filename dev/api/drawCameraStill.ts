import { createHash } from 'node:crypto';
import type { WeatherCondition } from '@traccia/domain/conditions';
import sharp from 'sharp';

const WIDTH = 1280;
const HEIGHT = 720;

type Random = () => number;
type Point = [x: number, y: number];

const SUNNY_PALETTES = [
  { zenith: '#1B5FB8', horizon: '#BFE0FA', snow: '#FFFFFF', shade: '#9DB9DE' },
  { zenith: '#3B82D0', horizon: '#E4F1FB', snow: '#FBFDFF', shade: '#AFC4E0' },
  { zenith: '#5476B5', horizon: '#FBD9BC', snow: '#FFF3EA', shade: '#9FA6CF' },
];
const OVERCAST_PALETTES = [
  { zenith: '#8798AD', horizon: '#E1E7EE', snow: '#F3F6F9', shade: '#AEBACA' },
];
const SNOWFLAKE_COUNT = 450;

/** A sequence in [0, 1) that depends only on `seed`. */
function createRandom(seed: string): Random {
  let index = 0;
  return () => createHash('md5').update(`${seed}:${index++}`).digest().readUInt32BE() / 2 ** 32;
}

function drawSnowfall(random: Random): string {
  return Array.from(
    { length: SNOWFLAKE_COUNT },
    () =>
      `<circle cx="${random() * WIDTH}" cy="${random() * HEIGHT}" r="${1.5 + random() * 3}" fill="#fff" opacity="0.8"/>`,
  ).join('');
}

function formatPoints(points: Point[]): string {
  return points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** A jagged line from `start` to `end`, by midpoint displacement. */
function createRidge(random: Random, start: Point, end: Point, depth = 4): Point[] {
  if (depth === 0) return [start, end];
  const amplitude = Math.hypot(end[0] - start[0], end[1] - start[1]) * 0.24;
  const middle: Point = [
    (start[0] + end[0]) / 2 + (random() - 0.5) * amplitude,
    (start[1] + end[1]) / 2 + (random() - 0.5) * amplitude,
  ];
  return [
    ...createRidge(random, start, middle, depth - 1),
    ...createRidge(random, middle, end, depth - 1).slice(1),
  ];
}

function drawPeak(random: Random, summit: Point): string {
  const baseY = 600;
  const halfWidth = (baseY - summit[1]) * (1.1 + random() * 0.4);
  const left = createRidge(random, [summit[0] - halfWidth, baseY], summit);
  const right = createRidge(random, summit, [summit[0] + halfWidth, baseY]);
  const spur = createRidge(random, [summit[0] + (random() - 0.4) * 200, baseY], summit);
  return `<polygon points="${formatPoints([...left, ...right])}" fill="url(#lit)"/>
    <polygon points="${formatPoints([...spur, ...right])}" fill="url(#shaded)"/>`;
}

function drawTree([x, y]: Point, height: number): string {
  return [0, 1, 2, 3]
    .map((tier) => {
      const topY = y - height * (0.4 + tier * 0.2);
      const bottomY = y - height * tier * 0.2;
      const halfWidth = height * (0.22 - tier * 0.045);
      return `<path d="M${x} ${topY} L${x + halfWidth} ${bottomY} H${x - halfWidth}Z" fill="#1F3F3B"/>
        <path d="M${x} ${topY} L${x - halfWidth * 0.3} ${bottomY - 3} H${x - halfWidth * 0.9}Z" fill="#DCE9F2" opacity="0.55"/>`;
    })
    .join('');
}

function drawForest(random: Random): string {
  const positions = Array.from({ length: 46 }, (): Point => {
    const offset = random() * random() * 420;
    return [random() < 0.6 ? offset : WIDTH - offset, 560 + random() * (170 - offset * 0.35)];
  });
  return positions
    .sort((a, b) => a[1] - b[1])
    .map((position) => drawTree(position, 26 + (position[1] - 560) * 0.75))
    .join('');
}

function drawChairlift(): string {
  const getCableY = (x: number): number => 470 - (x - 380) * 0.26;
  const towers = [380, 700, 1120].map((x) => {
    const scale = x / 700;
    return `<path d="M${x} ${getCableY(x)} v${190 * scale + 20} M${x - 22 * scale} ${getCableY(x)} h${44 * scale}" stroke-width="${6 * scale}"/>`;
  });
  const chairs = [470, 590, 810, 980, 1230].map((x) => {
    const scale = x / 700;
    return `<path d="M${x} ${getCableY(x)} v${24 * scale} m${-13 * scale} 0 h${26 * scale} v${16 * scale} h${-26 * scale}Z" stroke-width="${2.5 * scale}"/>`;
  });
  return `<g stroke="#333D48" fill="none"><path d="M380 470 L${WIDTH} ${getCableY(WIDTH)}" stroke-width="2"/>${towers.join('')}${chairs.join('')}</g>`;
}

function drawSkiers(random: Random): string {
  return ['#E5373B', '#1F78E0', '#FFB547', '#15191E', '#1FA35B']
    .map((color) => {
      const [x, y] = [440 + random() * 420, 600 + random() * 90];
      return `<path d="M${x} ${y} q40 -14 5 -24 t10 -22" fill="none" stroke="#C5D5E8" stroke-width="2"/>
        <path d="M${x - 7} ${y + 2} l14 -3 M${x} ${y} l2 -8" stroke="#222830" stroke-width="2.5"/>
        <path d="M${x + 2} ${y - 8} l-2 -7" stroke="${color}" stroke-width="5" stroke-linecap="round"/>
        <circle cx="${x - 1}" cy="${y - 20}" r="2.6" fill="#222830"/>`;
    })
    .join('');
}

function drawGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1"><stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/></linearGradient>`;
}

/** Draws a mountain view as a JPEG. The same `name` always gives the same view. */
export function drawCameraStill(
  name: string,
  condition: WeatherCondition = 'clear',
): Promise<Buffer> {
  const random = createRandom(name);
  const isSunny = condition === 'clear' || condition === 'partlyCloudy';
  const palettes = isSunny ? SUNNY_PALETTES : OVERCAST_PALETTES;
  const { zenith, horizon, snow, shade } = palettes[Math.floor(random() * palettes.length)]!;
  const peaks = [0, 1, 2, 3, 4, 5]
    .map((index): Point => [index * 250 + random() * 120 - 40, 130 + random() * 220])
    .sort((a, b) => a[1] - b[1]);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    ${drawGradient('sky', zenith, horizon)}${drawGradient('lit', snow, horizon)}
    ${drawGradient('shaded', shade, '#6F88AD')}${drawGradient('slope', snow, '#DCE7F5')}
    <rect width="${WIDTH}" height="560" fill="url(#sky)"/>
    ${peaks.map((summit) => drawPeak(random, summit)).join('')}
    <path d="M0 ${490 + random() * 50} Q420 590 760 545 T${WIDTH} ${490 + random() * 50} V${HEIGHT} H0Z" fill="url(#slope)"/>
    ${random() < 0.7 ? drawChairlift() : ''}${drawSkiers(random)}${drawForest(random)}
    ${condition === 'snow' || condition === 'heavySnow' ? drawSnowfall(random) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 82 }).toBuffer();
}
