// Draws the images in assets/ from the arch in constants/brand.ts.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';
import typescript from 'typescript';

const ROOT_URL = new URL('..', import.meta.url);

/** Node 20 cannot import TypeScript. The file at `path` must have no relative import. */
const importTypeScript = async (path) => {
  const source = await readFile(new URL(path, ROOT_URL), 'utf8');
  const code = typescript.transpile(source, { module: 'esnext', target: 'esnext' });
  return import(`data:text/javascript,${encodeURIComponent(code)}`);
};

const { ARCH_PATH, ARCH_WIDTH, ARCH_HEIGHT } = await importTypeScript('constants/brand.ts');
const { findChromium } = await importTypeScript('e2e/support/chromium.ts');

const GOLD = '#E8C76B';
const WHITE = '#FFFFFF';
const OUTER_ARCH_SCALE = 0.74;
const ARCH_GAP = 6;

/** Each image is a square of this many SVG units. */
const CANVAS_SIZE = 100;

const BACKGROUND = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#1F3158" />
    <stop offset="1" stop-color="#0B1326" />
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#sky)" />`;

/** Draws three arches on one baseline, centered, `width` canvas units wide. */
const drawMark = ({ width, color = GOLD, strokeWidth = 3.2 }) => {
  const outerWidth = ARCH_WIDTH * OUTER_ARCH_SCALE;
  const middleX = outerWidth + ARCH_GAP;
  const markWidth = 2 * middleX + ARCH_WIDTH;
  const scale = width / markWidth;
  const x = (CANVAS_SIZE - width) / 2;
  // The mark's weight is at its base, so its optical center is below the geometric one.
  const y = CANVAS_SIZE / 2 - ARCH_HEIGHT * scale * 0.55;

  // Clipping keeps the inner half of the stroke, so that the three bases align.
  const drawOuterArch = (archX) => `
    <path d="${ARCH_PATH}" clip-path="url(#arch)" fill="none" stroke="${color}"
      stroke-width="${(2 * strokeWidth) / OUTER_ARCH_SCALE}"
      transform="translate(${archX} ${ARCH_HEIGHT * (1 - OUTER_ARCH_SCALE)}) scale(${OUTER_ARCH_SCALE})" />`;

  return `
    <clipPath id="arch"><path d="${ARCH_PATH}" /></clipPath>
    <g transform="translate(${x} ${y}) scale(${scale})">
      ${drawOuterArch(0)}
      <path d="${ARCH_PATH}" fill="${color}" transform="translate(${middleX})" />
      ${drawOuterArch(markWidth - outerWidth)}
    </g>`;
};

// Android's masks keep a central circle of 61% of an adaptive icon.
const IMAGES = [
  { name: 'icon', size: 1024, content: BACKGROUND + drawMark({ width: 74 }) },
  { name: 'adaptive-icon-background', size: 432, content: BACKGROUND },
  { name: 'adaptive-icon-foreground', size: 1024, content: drawMark({ width: 50 }) },
  { name: 'adaptive-icon-monochrome', size: 1024, content: drawMark({ width: 50, color: WHITE }) },
  { name: 'splash-icon', size: 1024, content: drawMark({ width: 76, strokeWidth: 2 }) },
  {
    name: 'notification-icon',
    size: 96,
    content: drawMark({ width: 96, color: WHITE, strokeWidth: 6 }),
  },
];

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const { name, size, content } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<svg viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}" style="position: fixed; inset: 0">${content}</svg>`,
    );
    const path = fileURLToPath(new URL(`assets/${name}.png`, ROOT_URL));
    await page.screenshot({ path, omitBackground: true });
  }
} finally {
  await browser.close();
}
