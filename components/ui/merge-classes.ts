import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { FONT_SIZES_PT, RADII_PT } from '@/constants/theme';

const resolveConflicts = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(RADII_PT) },
    classGroups: { 'font-size': [{ text: Object.keys(FONT_SIZES_PT) }] },
  },
});

/** Joins class names. Where two set the same property, the later one wins. */
export function mergeClasses(...classes: ClassValue[]): string {
  return resolveConflicts(clsx(classes));
}
