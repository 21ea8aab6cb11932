import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { InfoRow, type InfoRowProps } from '@/components/ui/info-row';
import { LabelText, Text, ValueText } from '@/components/ui/text';
import type { Reception } from '@/dev/pc-view/packet-monitor';
import type { ListenerInfo } from '@/dev/protocol';
import { EXAMPLE_PC_IP_ADDRESS } from '@/dev/stand-ins/network';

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
        detail: 'Enter this on the app’s Connection screen, save it, and press Start.',
      };
}

function ConnectionValues({ listener }: { listener: ListenerInfo }) {
  const values = { 'PC address': EXAMPLE_PC_IP_ADDRESS, Port: listener.port };
  return (
    <>
      <View className="flex-row gap-2">
        {Object.entries(values).map(([label, value]) => (
          <View key={label} className="grow gap-0.5 rounded-input bg-inset px-3 py-2">
            <LabelText>{label}</LabelText>
            <ValueText className="select-all text-heading text-accent">{value}</ValueText>
          </View>
        ))}
      </View>
      <Text className="text-caption text-muted">
        Whatever address you type, the relay delivers to {listener.relayHost}.
      </Text>
    </>
  );
}

/** Covers the scene while no packet arrives, and gives the next step. */
export function ReceptionOverlay({ reception }: { reception: Reception }) {
  return (
    <View className="absolute inset-0 items-center justify-center bg-screen/30 p-3">
      <Card role="status" className="w-full max-w-[380px] gap-2.5 bg-card/95 p-3.5">
        <InfoRow {...explainSilence(reception)} />
        {reception.listener && <ConnectionValues listener={reception.listener} />}
      </Card>
    </View>
  );
}
