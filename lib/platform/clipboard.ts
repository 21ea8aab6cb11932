import { setStringAsync } from 'expo-clipboard';

import type { Clipboard } from '@/lib/services';

export const clipboard: Clipboard = {
  copyText: async (text) => {
    await setStringAsync(text);
  },
};
