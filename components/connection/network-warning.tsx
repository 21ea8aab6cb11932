import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import { useAppStore } from '@/hooks/use-app-store';
import type { TargetForm } from '@/hooks/use-target-form';
import { findHostError, splitAddress } from '@/lib/connection/address-input';
import { getSubnetRelation } from '@/lib/connection/subnet';

const WARNINGS = {
  offWifi: {
    symbol: 'wifi-off',
    title: 'Not on Wi-Fi',
    detail: 'Join the same network as your PC. With a hotspot or a cable, you can carry on.',
  },
  self: {
    symbol: 'cellphone',
    title: 'That’s this phone’s address',
    detail: 'Enter the address of the PC that runs opentrack.',
  },
  outside: {
    symbol: 'router-wireless',
    title: 'That’s on another network',
    detail: 'Check it for typos, and that the phone and PC use the same router.',
  },
} as const;

/** Points out a likely mistake without blocking Save. */
export function NetworkWarning({ form }: { form: TargetForm }) {
  const network = useAppStore('network', (state) => state.network);
  const { host } = splitAddress(useWatch({ control: form.control, name: 'host' }));
  const relation =
    findHostError(host, network) === null ? getSubnetRelation(host, network) : 'unknown';

  if (relation === 'self' || relation === 'outside')
    return <Notice tone="warning" {...WARNINGS[relation]} />;
  return network.isWifi ? null : <Notice tone="warning" {...WARNINGS.offWifi} />;
}
