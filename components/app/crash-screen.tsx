import { getErrorMessage, type FallbackProps } from 'react-error-boundary';

import { OwlMark } from '@/components/brand/owl-mark';
import { ScreenFrame } from '@/components/layout/screen-frame';
import { ScrollColumn } from '@/components/layout/scroll-column';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <ScreenFrame isFullScreen>
      <ScrollColumn contentContainerClassName="max-w-md items-center justify-center px-6 pt-4">
        <OwlMark sizePt={88} />
        <Text role="heading" className="text-center font-bold text-hero">
          Something went wrong
        </Text>
        <Text className="text-center text-subdued">
          Owlturn has stopped sending to your PC. Your presets and settings are unchanged.
        </Text>
        <Button
          label="Restart Owlturn"
          icon="restart"
          className="mt-2 px-6"
          onPress={() => resetErrorBoundary()}
        />
        <Text selectable className="text-center text-caption text-muted">
          {getErrorMessage(error)}
        </Text>
      </ScrollColumn>
    </ScreenFrame>
  );
}
