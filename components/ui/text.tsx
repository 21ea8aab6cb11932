import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { mergeClasses } from './merge-classes';

/** Limits Dynamic Type to what the fixed footer and the chart leave room for. */
export const MAX_FONT_SCALE = 1.5;

export function Text({ className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses('font-normal text-body text-foreground', className)}
      {...props}
    />
  );
}

// NativeWind does not translate the `tabular-nums` class on iOS.
const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

/** A changing number: every digit has the same width. */
export function ValueText({ className, ...props }: Omit<TextProps, 'style'>) {
  return (
    <Text style={TABULAR_FIGURES} className={mergeClasses('font-bold', className)} {...props} />
  );
}

/** The small uppercase name of a value or a section. */
export function LabelText({ className, ...props }: TextProps) {
  return (
    <Text
      className={mergeClasses(
        'font-bold text-label uppercase tracking-[0.8px] text-muted',
        className,
      )}
      {...props}
    />
  );
}
