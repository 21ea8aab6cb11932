import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { InfoRow, type InfoRowProps } from '@/components/ui/info-row';
import { LabelText, Text, ValueText } from '@/components/ui/text';
import type { Reception } from '@/dev/pc-view/packet-monitor';
import type { ListenerInfo } from '@/dev/protocol';
import { EXAMPLE_HOST } from '@/lib/connection/address-input';

function explainSilence({ listener, pose }: Reception): InfoRowProps {
  if (!listener) {
    return {
      symbol: 'lan-disconnect',
      tone: 'error',
      title: 'The development server has stopped',
      detail: 'Run npm run dev again. This view reconnects by itself.',
    };
  }
  if (listener.relayHost !== listener.host) {
    return {
      symbol: 'monitor-share',
      tone: 'info',
      title: `Packets go to ${listener.relayHost}`,
      detail: 'Watch opentrack on that PC. To use this view, run npm run dev without DEV_UDP_HOST.',
    };
  }
  if (listener.status !== 'listening') {
    return {
      symbol: 'alert-outline',
      tone: 'warning',
      title: `UDP port ${listener.port} is ${listener.status === 'portTaken' ? 'taken' : 'closed'}`,
      detail:
        'The app still sends, so a running opentrack gets the packets. To use this view, free the port and run npm run dev again.',
    };
  }
  return pose
    ? {
        symbol: 'pause',
        tone: 'warning',
        title: 'Packets have stopped',
        detail: 'Press Start in the app, or undo the switch that cut it off.',
      }
    : {
        symbol: 'access-point',
        title: 'Waiting for packets',
        detail:
          'This view stands in for opentrack and a game. Save this address on the app’s Connection screen, then press Start.',
      };
}

function ConnectionValues({ listener }: { listener: ListenerInfo }) {
  const values = { 'PC IP address': EXAMPLE_HOST, Port: listener.port };
  return (
    <View className="grow gap-1">
      <View className="flex-row gap-2">
        {Object.entries(values).map(([label, value]) => (
          <View key={label} className="grow gap-0.5 rounded-input bg-inset px-3 py-2">
            <LabelText>{label}</LabelText>
            <ValueText className="select-all text-heading text-accent">{value}</ValueText>
          </View>
        ))}
      </View>
      <Text className="text-center text-caption text-muted">
        Any address is relayed to {listener.relayHost}.
      </Text>
    </View>
  );
}

/** Dims the scene while no packet arrives, and gives the next step. */
export function ReceptionOverlay({ reception }: { reception: Reception }) {
  return (
    <View className="grow items-center justify-end bg-screen/20 p-3 pt-12">
      <Card
        role="status"
        className="w-full max-w-[640px] flex-row flex-wrap items-center gap-x-4 gap-y-2 p-3"
      >
        <View className="shrink grow-[99] basis-[260px]">
          <InfoRow {...explainSilence(reception)} />
        </View>
        {reception.listener && <ConnectionValues listener={reception.listener} />}
      </Card>
    </View>
  );
}
