import { useState } from 'react';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { useAppStore, useServices } from '@/hooks/use-app-store';

/** Opens the support page at `fragment`. Offline, or in a build without one, it shows nothing. */
export function SupportLink({
  fragment = '',
  ...buttonProps
}: ButtonProps & { fragment?: string }) {
  const { links, supportUrl } = useServices();
  const isConnected = useAppStore('network', ({ network }) => network.isConnected);
  const [hasOpenFailed, setHasOpenFailed] = useState(false);
  if (supportUrl === null || !isConnected) return null;

  const openPage = () => {
    setHasOpenFailed(false);
    links.openInBrowser(supportUrl + fragment).catch(() => setHasOpenFailed(true));
  };

  return (
    <>
      <Button icon="open-in-new" onPress={openPage} {...buttonProps} />
      {hasOpenFailed && <ErrorText message={`The page didn’t open. It’s at ${supportUrl}`} />}
    </>
  );
}
