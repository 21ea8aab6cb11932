import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { Notice } from '@/components/ui/notice';
import { useAppStore, useServices } from '@/hooks/use-app-store';

/** Links to the support page. A build without one shows nothing. */
export function GuideNotice() {
  const { links, supportUrl } = useServices();
  const isConnected = useAppStore('network', ({ network }) => network.isConnected);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  if (supportUrl === null) return null;

  if (!isConnected) {
    return (
      <Notice
        tone="warning"
        symbol="cloud-off-outline"
        title="You’re offline"
        detail="The full guide needs a connection. The checklist below has all you need to start."
      />
    );
  }

  const openGuide = () => {
    setHasOpenFailed(false);
    links.openInBrowser(supportUrl).catch(() => setHasOpenFailed(true));
  };

  return (
    <Notice
      tone="accent"
      symbol="book-open-page-variant"
      title="The full guide"
      detail="A ready-made opentrack profile, game setup, recommended presets and phone placement."
    >
      <Button label="Open the guide" icon="open-in-new" onPress={openGuide} />
      {hasOpenFailed && <ErrorText message={`The guide didn’t open. It’s at ${supportUrl}`} />}
    </Notice>
  );
}
