import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/dev/page/card-title';
import { CockpitCanvas } from '@/dev/pc-view/cockpit-canvas';
import type { Reception } from '@/dev/pc-view/packet-monitor';
import { PoseReadout } from '@/dev/pc-view/pose-readout';
import { ReceptionOverlay } from '@/dev/pc-view/reception-overlay';

/** What a game would show. It knows only what the UDP listener received. `children` lie over it. */
export function PcView({ children }: { children: ReactNode }) {
  const [reception, setReception] = useState<Reception | null>(null);
  const { pose = null, packetsPerS = 0, invalidPacketCount = 0 } = reception ?? {};

  return (
    <Card role="region" aria-label="PC view" className="grow overflow-hidden p-0">
      <View className="min-h-[270px] grow">
        <CockpitCanvas onReception={setReception} />
        {children}
        {reception?.packetsPerS === 0 && <ReceptionOverlay reception={reception} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-card-border px-3 py-2">
        <View className="min-w-[230px] flex-row items-center gap-2">
          <CardTitle icon="monitor" title="PC view" />
          <Badge
            label={packetsPerS === null ? 'Receiving' : `${packetsPerS} packets/s`}
            tone={packetsPerS === 0 ? 'subdued' : 'success'}
          />
          {invalidPacketCount > 0 && <Badge label={`${invalidPacketCount} invalid`} tone="error" />}
        </View>
        <PoseReadout pose={pose} />
      </View>
    </Card>
  );
}
