import { Notice, type NoticeContent } from '@/components/ui/notice';
import { useAppStore, useServices } from '@/hooks/use-app-store';

import { SupportLink } from './support-link';

const ONLINE_NOTICE: NoticeContent = {
  tone: 'accent',
  symbol: 'book-open-page-variant',
  title: 'The full guide',
  detail: 'A ready-made opentrack profile, game setup, recommended presets and phone placement.',
};

const OFFLINE_NOTICE: NoticeContent = {
  tone: 'warning',
  symbol: 'cloud-off-outline',
  title: 'You’re offline',
  detail: 'The full guide needs a connection. The checklist below has all you need to start.',
};

/** A build without a support page shows nothing. */
export function GuideNotice() {
  const { supportUrl } = useServices();
  const isConnected = useAppStore('network', ({ network }) => network.isConnected);
  if (supportUrl === null) return null;

  return (
    <Notice {...(isConnected ? ONLINE_NOTICE : OFFLINE_NOTICE)}>
      <SupportLink label="Open the guide" />
    </Notice>
  );
}
