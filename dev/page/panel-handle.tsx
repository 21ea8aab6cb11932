import { useState } from 'react';
import { Modal, Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { DevPanel } from '@/dev/page/dev-panel';

const PANEL_NAME = 'PC view and stand-ins';

/** Opens the panel over the app. The handle fits in the app's 16-point side margin. */
export function PanelHandle() {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={PANEL_NAME}
        testID="dev-handle"
        onPress={() => setIsOpen(true)}
        className="absolute right-0 top-1/2 -mt-7 h-14 w-3.5 items-center justify-center rounded-l-badge bg-track active:opacity-70"
      >
        <Icon name="chevron-left" color="foreground" sizePt={14} />
      </Pressable>
      {isOpen && (
        <Modal aria-label={PANEL_NAME} onRequestClose={closePanel}>
          <View className="flex-1 bg-screen p-3">
            <DevPanel onClose={closePanel} />
          </View>
        </Modal>
      )}
    </>
  );
}
