import path from 'node:path';
import sharp from 'sharp';
import { REPOSITORY_DIRECTORY } from '../environment';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile');

const BACKGROUND = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#55B1FF"/><stop offset="1" stop-color="#2F8FE8"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#sky)"/>
  <path d="M512 156 1024 776V1024H0V776Z" fill="#0B6BCB"/>`;

const ROUND_BACKGROUND = `
  <clipPath id="circle"><circle cx="512" cy="512" r="512"/></clipPath>
  <g clip-path="url(#circle)">${BACKGROUND}</g>`;

/** One carved track under a peak, on a canvas of 1024 units. */
const MARK = `
  <path d="M512 170 742 452 628 410 566 462 512 392 440 456 388 408 282 452Z"
    fill="#fff" stroke="#fff" stroke-width="28" stroke-linejoin="round"/>
  <path d="M512 170 742 452 628 410 566 462 512 392 546 306Z" fill="#0B6BCB" opacity="0.16"/>
  <path d="M522 500C440 528 372 560 372 612 372 712 590 690 590 752 590 792 500 826 372 862
    366 864 368 874 376 873 560 856 690 826 690 744 690 622 440 656 440 602 440 570 480 540 530 512
    538 506 531 497 522 500Z" fill="#fff"/>`;

const IMAGES = [
  { name: 'assets/icon.png', sizePx: 1024, background: BACKGROUND, markScale: 1 },
  // Android masks an adaptive icon and a splash icon to the middle two thirds.
  { name: 'assets/adaptive-icon.png', sizePx: 1024, background: '', markScale: 0.66 },
  { name: 'assets/splash-icon.png', sizePx: 512, background: '', markScale: 1 },
  { name: 'assets/notification-icon.png', sizePx: 96, background: '', markScale: 1.25 },
  {
    name: 'wear/src/main/res/mipmap-xxhdpi/ic_launcher.png',
    sizePx: 192,
    background: ROUND_BACKGROUND,
    markScale: 1,
  },
];

async function renderIcons(): Promise<void> {
  for (const { name, sizePx, background, markScale } of IMAGES) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${background}
      <g transform="translate(512 512) scale(${markScale}) translate(-512 -516)">${MARK}</g></svg>`;
    const image = sharp(Buffer.from(svg)).resize(sizePx);
    // The App Store rejects an icon with an alpha channel.
    if (background === BACKGROUND) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, name));
  }
}

void renderIcons();
