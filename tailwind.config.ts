import { mapValues } from 'es-toolkit';
// @ts-expect-error nativewind/preset ships an empty declaration file.
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { COLORS, FONT_FAMILIES, FONT_SIZES_PT, RADII_PT } from './constants/theme';

export default {
  content: ['./app.tsx', './{navigation,screens,components,dev}/**/*.{ts,tsx}'],
  presets: [nativewindPreset as Config],
  darkMode: 'class',
  // `font-bold` selects a family; adding a font weight would make the browser embolden it again.
  corePlugins: { fontWeight: false },
  theme: {
    fontFamily: FONT_FAMILIES,
    fontSize: mapValues(FONT_SIZES_PT, ([sizePt, lineHeightPt]): [string, string] => [
      `${sizePt}px`,
      `${lineHeightPt}px`,
    ]),
    extend: {
      colors: COLORS,
      borderRadius: mapValues(RADII_PT, (radiusPt) => `${radiusPt}px`),
      opacity: { tint: '0.13' },
    },
  },
} satisfies Config;
