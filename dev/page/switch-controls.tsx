import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { LabelText } from '@/components/ui/text';
import { useStandIns, useSwitch } from '@/dev/page/stand-in-context';
import type { Switches } from '@/dev/stand-ins/switches-store';

type SwitchName<Value> = {
  [Name in keyof Switches]: Switches[Name] extends Value ? Name : never;
}[keyof Switches];

interface SwitchChipProps {
  name: SwitchName<boolean>;
  label: string;
  /** Called after the switch has changed. */
  onToggle?: () => void;
}

export function SwitchChip({ name, label, onToggle }: SwitchChipProps) {
  const { switchesStore } = useStandIns();
  const isOn = useSwitch(name);
  return (
    <Chip
      role="switch"
      label={label}
      isSelected={isOn}
      onPress={() => {
        switchesStore.setState({ [name]: !isOn });
        onToggle?.();
      }}
      className="px-1 *:text-center"
    />
  );
}

interface SwitchSelectProps<Name extends SwitchName<string>> {
  name: Name;
  label: string;
  optionLabels: Record<Switches[Name], string>;
}

export function SwitchSelect<Name extends SwitchName<string>>({
  name,
  label,
  optionLabels,
}: SwitchSelectProps<Name>) {
  const { switchesStore } = useStandIns();
  const value = useSwitch(name);
  return (
    <div className="relative">
      <select
        aria-label={label}
        value={value}
        onChange={(event) => switchesStore.setState({ [name]: event.target.value })}
        className="block h-11 w-full cursor-pointer appearance-none rounded-chip border border-control-border bg-inset px-2.5 pt-4 font-bold text-secondary text-foreground"
      >
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
      <div
        aria-hidden
        className="pointer-events-none absolute inset-0 flex items-center justify-end pr-1"
      >
        <LabelText className="absolute left-[11px] top-[5px]">{label}</LabelText>
        <Icon name="chevron-down" sizePt={16} />
      </div>
    </div>
  );
}
