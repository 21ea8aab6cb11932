import { describe } from 'vitest';

import {
  createSwitchesStore,
  type Switches,
  type SwitchesStore,
} from '@/dev/stand-ins/switches-store';

type SetUp<Service> = (initialSwitches?: Partial<Switches>) => [Service, SwitchesStore];

/**
 * Runs `defineTests` against a production adapter and against its stand-in. The fake native
 * modules obey the stand-ins' switches, so one test drives both.
 */
export function describeContract<Service>(
  interfaceName: string,
  factories: Record<'production' | 'standIn', (switches: SwitchesStore) => Service>,
  defineTests: (setUp: SetUp<Service>) => void,
): void {
  describe.each(Object.entries(factories))(`${interfaceName}: %s`, (_name, createService) => {
    defineTests((initialSwitches) => {
      const switches = createSwitchesStore(initialSwitches);
      return [createService(switches), switches];
    });
  });
}
