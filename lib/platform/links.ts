import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { COLORS } from '@/constants/theme';
import type { Links } from '@/lib/services';

export const links: Links = {
  openSettings,
  openInBrowser: async (url) => {
    await openBrowserAsync(url, { toolbarColor: COLORS.card, controlsColor: COLORS.accent });
  },
};
