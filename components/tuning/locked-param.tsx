import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';

import { DEFAULT_PARAMS, type ParamName } from '@/lib/tracking/params';

import { ParamHeading } from './param-heading';
import { GAIN_CURVE_LABELS, PARAM_TEXT, VALUE_FORMATTERS } from './param-text';

function formatDefaultValue(name: ParamName): string {
  switch (name) {
    case 'gainCurve':
      return GAIN_CURVE_LABELS[DEFAULT_PARAMS.gainCurve];
    case 'eyeFocusEnabled':
    case 'axisInvert':
      return DEFAULT_PARAMS[name] === true ? 'On' : 'Off';
    default:
      return VALUE_FORMATTERS[name](DEFAULT_PARAMS[name]);
  }
}

/** Shows the default that is in effect, and leads to Unlock. */
export function LockedParam({ name }: { name: ParamName }) {
  const navigation = useNavigation();
  const valueText = formatDefaultValue(name);
  return (
    <Pressable
      role="button"
      aria-label={`${PARAM_TEXT[name].label}, ${valueText}, locked`}
      accessibilityHint="Opens Owlturn Pro."
      onPress={() => navigation.navigate('Unlock')}
      className="min-h-11 justify-center active:opacity-70"
    >
      <ParamHeading name={name} valueText={valueText} isLocked />
    </Pressable>
  );
}
