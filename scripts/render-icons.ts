/** Renders the PNG files in assets/ from the logo path and the colour tokens. */
import { chromium } from '@playwright/test';

import { LOGO_PATH, LOGO_STROKE_WIDTH } from '@/components/ui/display/logo-path';
import { COLORS } from '@/theme/colors';

import { findChromium } from './find-chromium';

const { accent, 'on-accent': onAccent } = COLORS.light;

/** cornerRadius adds the accent background. Android masks all but the central 61% of a layer. */
type IconFile = { name: string; size: number; color: string; scale: number; cornerRadius?: number };

const ICON_FILES: IconFile[] = [
  { name: 'icon', size: 1024, color: onAccent, scale: 0.95, cornerRadius: 0 },
  { name: 'splash-icon', size: 512, color: onAccent, scale: 1, cornerRadius: 27 },
  { name: 'adaptive-icon', size: 1024, color: onAccent, scale: 0.62 },
  { name: 'monochrome-icon', size: 1024, color: 'white', scale: 0.62 },
  { name: 'notification-icon', size: 96, color: 'white', scale: 1.35 },
];

function buildSvg({ color, scale, cornerRadius }: IconFile): string {
  const backgroundFill = cornerRadius === undefined ? 'none' : accent;
  return `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">
    <rect width="100" height="100" rx="${cornerRadius ?? 0}" fill="${backgroundFill}" />
    <path d="${LOGO_PATH}" transform="scale(${scale})" transform-origin="50 50" fill="none"
      stroke="${color}" stroke-width="${LOGO_STROKE_WIDTH}"
      stroke-linecap="round" stroke-linejoin="round" />
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const file of ICON_FILES) {
    const page = await browser.newPage({ viewport: { width: file.size, height: file.size } });
    await page.setContent(buildSvg(file));
    await page.screenshot({ path: `assets/${file.name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
