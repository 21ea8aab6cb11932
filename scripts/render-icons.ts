/** `npm run icons`: renders every committed PNG of the mark from assets/owl-mark.svg. */

import { readFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { COLORS } from '@/constants/theme';
import { CHROMIUM_LAUNCH_OPTIONS } from '@/dev/server/chromium';

const RENDER_TARGETS = [
  // The App Store rejects an icon with an alpha channel.
  { path: 'assets/icon.png', sizePx: 1024, paddingPx: 140, isOpaque: true },
  { path: 'assets/owl-mark.png', sizePx: 512, paddingPx: 0, isOpaque: false },
  { path: 'support/owl-mark.png', sizePx: 192, paddingPx: 0, isOpaque: false },
];

async function renderIcons(): Promise<void> {
  const svg = await readFile('assets/owl-mark.svg', 'utf8');
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  try {
    for (const { path, sizePx, paddingPx, isOpaque } of RENDER_TARGETS) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      const background = isOpaque ? COLORS.screen : 'transparent';
      await page.setContent(
        `<body style="display: grid; margin: ${paddingPx}px; background: ${background}">${svg}`,
      );
      await page.screenshot({ path, omitBackground: !isOpaque });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
