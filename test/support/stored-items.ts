import { mapValues } from 'es-toolkit';

import { FREE_ENTITLEMENT } from '@/lib/billing/entitlement';
import type { TargetSettings } from '@/lib/connection/target';
import { createPreset } from '@/lib/presets/preset-library';
import { serializeValue } from '@/lib/storage/stored-format';
import { createTimestamp } from '@/lib/storage/timestamp';
import { DEFAULT_PARAMS, type TuningParams } from '@/lib/tracking/params';

/** Nothing is sent to this host: the stand-ins discard packets or relay them to loopback. */
export const TEST_TARGET: TargetSettings = { host: '192.168.1.20', port: 4242, sendRateHz: 240 };

export interface StoredData {
  /** Null for a player who has not saved a PC. */
  target?: Partial<TargetSettings> | null;
  isPro?: boolean;
  /** Parameter overrides by preset name. The first is active, and each id equals the name. */
  presets?: Record<string, Partial<TuningParams>>;
}

/** Returns the storage contents of a player who has finished onboarding. */
export function createStoredItems({
  target = {},
  isPro = false,
  presets = { Default: {} },
}: StoredData = {}): Record<string, string> {
  const values = {
    'owlturn.onboarding': true,
    'owlturn.target': target && { ...TEST_TARGET, ...target, updatedAt: createTimestamp() },
    'owlturn.entitlement': { ...FREE_ENTITLEMENT, pro: isPro },
    'owlturn.presets': {
      activeId: Object.keys(presets)[0],
      presets: Object.entries(presets).map(([name, params]) =>
        createPreset(name, name, { ...DEFAULT_PARAMS, ...params }),
      ),
    },
  };
  return mapValues(values, serializeValue);
}
