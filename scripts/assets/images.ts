// Draws Ossia's mark: an O that is also a speech bubble, around the sign for "much the same".
import { chromium } from '@playwright/test';
import { gradients } from '@/theme/colors';
import { systemChromium } from '../chromium';

const mark = (scale: number) => `
  <g transform="translate(512 512) scale(${scale})" fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round">
    <circle r="270" stroke-width="84" />
    <path d="M-262 130 L-292 292 L-130 262 Z" fill="#fff" stroke-width="36" />
    <path d="M-128 -46 q64 -64 128 -12 t128 -12 M-128 70 q64 -64 128 -12 t128 -12" stroke-width="54" />
  </g>`;

const ground = (corner: number) => `
  <linearGradient id="brand" x2="1" y2="1">
    <stop stop-color="${gradients.brand[0]}" /><stop offset="1" stop-color="${gradients.deep[1]}" />
  </linearGradient>
  <rect width="1024" height="1024" rx="${corner}" fill="url(#brand)" />`;

const IMAGES = [
  { name: 'icon', size: 1024, drawing: ground(0) + mark(1) },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-foreground', size: 1024, drawing: mark(0.66) },
  { name: 'adaptive-background', size: 1024, drawing: ground(0) },
  { name: 'splash', size: 512, drawing: ground(512) + mark(0.9) },
  { name: 'favicon', size: 96, drawing: ground(230) + mark(1.15) },
];

async function drawImages() {
  const browser = await chromium.launch(systemChromium());
  for (const { name, size, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" display="block">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawImages();
