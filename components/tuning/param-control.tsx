import { capitalize } from 'es-toolkit';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ErrorText } from '@/components/ui/error-text';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Slider } from '@/components/ui/slider';
import { SwitchRow } from '@/components/ui/switch-row';
import { useAppStore } from '@/hooks/use-app-store';
import {
  findParamConflicts,
  PARAM_DEFINITIONS,
  type NumericParamName,
  type ParamName,
  type TuningParams,
} from '@/lib/tracking/params';
import { AXES } from '@/lib/tracking/types';

import { ParamHeading } from './param-heading';
import { CONFLICT_MESSAGES, GAIN_CURVE_LABELS, PARAM_TEXT, VALUE_FORMATTERS } from './param-text';

function useParam<Name extends ParamName>(name: Name) {
  const value = useAppStore('tuning', ({ draftParams }) => draftParams[name]);
  const editParams = useAppStore('tuning', (tuning) => tuning.editParams);
  return [value, (nextValue: TuningParams[Name]) => editParams({ [name]: nextValue })] as const;
}

function NumberControl({ name }: { name: NumericParamName }) {
  const [value, setValue] = useParam(name);
  const conflict = useAppStore('tuning', ({ draftParams }) =>
    findParamConflicts(draftParams).find((conflictName) => conflictName === name),
  );
  const definition = PARAM_DEFINITIONS[name];
  const valueText = VALUE_FORMATTERS[name](value);
  return (
    <View className="gap-2">
      <ParamHeading name={name} valueText={valueText} />
      <Slider
        label={PARAM_TEXT[name].label}
        range={definition}
        value={value}
        valueText={valueText}
        defaultValue={definition.defaultValue}
        onChange={setValue}
      />
      {conflict && <ErrorText message={CONFLICT_MESSAGES[conflict]} />}
    </View>
  );
}

const GAIN_CURVE_OPTIONS = PARAM_DEFINITIONS.gainCurve.schema.options.map((value) => ({
  value,
  label: GAIN_CURVE_LABELS[value],
}));

function GainCurveControl() {
  const [value, setValue] = useParam('gainCurve');
  return (
    <View className="gap-2">
      <ParamHeading name="gainCurve" />
      <SegmentedControl
        label={PARAM_TEXT.gainCurve.label}
        options={GAIN_CURVE_OPTIONS}
        value={value}
        onChange={setValue}
      />
    </View>
  );
}

function AxisInvertControl() {
  const [axisInvert, setAxisInvert] = useParam('axisInvert');
  return (
    <View className="gap-2">
      <ParamHeading name="axisInvert" />
      <View className="flex-row flex-wrap gap-2">
        {AXES.map((axis) => (
          <Chip
            key={axis}
            role="switch"
            label={capitalize(axis)}
            accessibleLabel={`Invert ${capitalize(axis)}`}
            isSelected={axisInvert[axis]}
            onPress={() => setAxisInvert({ ...axisInvert, [axis]: !axisInvert[axis] })}
            className="grow basis-[30%]"
          />
        ))}
      </View>
    </View>
  );
}

function EyeFocusControl() {
  const [isOn, setIsOn] = useParam('eyeFocusEnabled');
  return <SwitchRow {...PARAM_TEXT.eyeFocusEnabled} isOn={isOn} onChange={setIsOn} />;
}

export function ParamControl({ name }: { name: ParamName }) {
  switch (name) {
    case 'gainCurve':
      return <GainCurveControl />;
    case 'axisInvert':
      return <AxisInvertControl />;
    case 'eyeFocusEnabled':
      return <EyeFocusControl />;
    default:
      return <NumberControl name={name} />;
  }
}
