import type { ComponentType } from 'react';

import { BridgeIllustration } from './bridge-illustration';
import { CameraIllustration } from './camera-illustration';
import { InputIllustration } from './input-illustration';
import { PlacementIllustration } from './placement-illustration';

export interface OnboardingStep {
  Illustration: ComponentType;
  title: string;
  body: string;
  hint: string;
}

/** The last step asks for the camera. */
export const ONBOARDING_STEPS: OnboardingStep[] = [
  {
    Illustration: BridgeIllustration,
    title: 'Install opentrack on your PC',
    body: 'Owlturn follows your head, and this free Windows app passes it on to your games.',
    hint: 'Get it at github.com/opentrack/opentrack',
  },
  {
    Illustration: InputIllustration,
    title: 'Set its input to\n“UDP over network”',
    body: 'Choose “freetrack 2.0 Enhanced” as the output, leave the filter blank, and press Start.',
    hint: 'If Windows asks, allow it through the firewall.',
  },
  {
    Illustration: PlacementIllustration,
    title: 'Prop your phone facing you',
    body: 'Stand it under or beside your monitor, about an arm’s length away, where it sees your whole face.',
    hint: 'Upright and sideways both work.',
  },
  {
    Illustration: CameraIllustration,
    title: 'Let Owlturn see you turn',
    body: 'Allow the front camera next. It measures where your head points, only while you track.',
    hint: 'No picture is ever saved or leaves your phone.',
  },
];
