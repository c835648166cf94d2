import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

const IMAGE_DIRECTORY = path.resolve(__dirname, '../../assets/images');
const HOUSE_CENTER = { x: 150, y: 124 };

interface ImageVariant {
  fileName: string;
  sizePixels: number;
  /** The side of the square that is rendered, in the coordinates of house.svg. */
  viewBoxSize: number;
  /** Restyles the classes of house.svg. */
  css: string;
  /** Renders white shapes as opaque and black shapes as transparent. */
  isSilhouette?: boolean;
}

const HOUSE_ONLY_CSS = '.halo, .star, .bush, .ground { display: none }';
const ICON_CSS = `${HOUSE_ONLY_CSS}
  .wall { fill: #FDFBF7 } .roof { stroke: #9DC7C0 } .lamp { r: 12px } .glow { opacity: .3 }`;

const VARIANTS: ImageVariant[] = [
  {
    fileName: 'icon.png',
    sizePixels: 1024,
    viewBoxSize: 240,
    css: `${ICON_CSS} body { background: #3B6B64 }`,
  },
  // Android launchers can mask everything outside a circle of 61% of the side.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, viewBoxSize: 350, css: ICON_CSS },
  // Android 12 masks the splash image with a circle.
  { fileName: 'splash.png', sizePixels: 1024, viewBoxSize: 310, css: '' },
  {
    fileName: 'splash-dark.png',
    sizePixels: 1024,
    viewBoxSize: 310,
    css: '.halo { fill: #37301B } .wall, .ground { fill: #39423E } .window { fill: #F2B84B }',
  },
  {
    fileName: 'notification-icon.png',
    sizePixels: 96,
    viewBoxSize: 190,
    css: `${HOUSE_ONLY_CSS} .glow, .knob, .window { display: none }
      .chimney { fill: white } .roof { stroke: white } .lamp, .door { fill: black } .lamp { r: 16px }`,
    isSilhouette: true,
  },
];

function createPageHtml(shapes: string, variant: ImageVariant): string {
  const { viewBoxSize, css, isSilhouette } = variant;
  const left = HOUSE_CENTER.x - viewBoxSize / 2;
  const top = HOUSE_CENTER.y - viewBoxSize / 2;
  const content = isSilhouette
    ? `<mask id="house">${shapes}</mask><rect width="300" height="220" fill="white" mask="url(#house)"/>`
    : shapes;
  return `<style>body { margin: 0 } svg { display: block } ${css}</style>
    <svg viewBox="${left} ${top} ${viewBoxSize} ${viewBoxSize}">${content}</svg>`;
}

async function generateIcons(): Promise<void> {
  const svg = await readFile(path.join(IMAGE_DIRECTORY, 'house.svg'), 'utf8');
  const shapes = svg.replace(/<\/?svg[^>]*>/g, '');
  const browser = await chromium.launch({ executablePath: which.sync('chromium') });
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      await page.setViewportSize({ width: variant.sizePixels, height: variant.sizePixels });
      await page.setContent(createPageHtml(shapes, variant));
      await page.screenshot({
        path: path.join(IMAGE_DIRECTORY, variant.fileName),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
