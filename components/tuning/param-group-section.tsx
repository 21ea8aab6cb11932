import { useNavigation } from '@react-navigation/native';

import { Section } from '@/components/layout/section';
import { Button } from '@/components/ui/button';
import { useAppStore, useIsPro } from '@/hooks/use-app-store';
import { getLockedParamNames } from '@/lib/billing/pro-gating';
import { getGroupParamNames } from '@/lib/presets/tuning-store';
import type { ParamGroup } from '@/lib/tracking/params';

import { LockedParam } from './locked-param';
import { ParamControl } from './param-control';
import { GROUP_TITLES } from './param-text';

export function ParamGroupSection({ group }: { group: ParamGroup }) {
  const navigation = useNavigation();
  const lockedNames = getLockedParamNames(useIsPro());
  const resetGroup = useAppStore('tuning', (tuning) => tuning.resetGroup);
  const names = getGroupParamNames(group);

  const action = names.every((name) => lockedNames.includes(name))
    ? ({
        label: 'Unlock with Pro',
        icon: 'lock',
        onPress: () => navigation.navigate('Unlock'),
      } as const)
    : ({ label: 'Reset group', icon: 'restore', onPress: () => resetGroup(group) } as const);

  return (
    <Section
      title={GROUP_TITLES[group]}
      accessory={<Button {...action} variant="plain" size="small" className="px-1" />}
    >
      {names.map((name) =>
        lockedNames.includes(name) ? (
          <LockedParam key={name} name={name} />
        ) : (
          <ParamControl key={name} name={name} />
        ),
      )}
    </Section>
  );
}
