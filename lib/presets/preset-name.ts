import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** In graphemes, so that an emoji counts as one character. */
const MAX_NAME_LENGTH = 32;
/** One grapheme can hold any number of combining marks; the longest emoji has 15 code units. */
const MAX_NAME_CODE_UNITS = MAX_NAME_LENGTH * 32;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

export const presetNameSchema = z
  .string()
  .trim()
  .regex(VISIBLE_CHARACTER, 'Give the preset a name.')
  .refine(
    (name) => name.length <= MAX_NAME_CODE_UNITS && countGraphemes(name) <= MAX_NAME_LENGTH,
    `Keep the name to ${MAX_NAME_LENGTH} characters or fewer.`,
  );

/** Returns `baseName`, or else "`baseName` 2", "`baseName` 3" and so on, truncated to fit. */
export function createUniqueName(baseName: string, existingNames: readonly string[]): string {
  const graphemes = [...splitGraphemes(baseName)];
  let name = baseName;
  for (let copyNumber = 2; existingNames.includes(name); copyNumber++) {
    const suffix = ` ${copyNumber}`;
    name =
      graphemes
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
  }
  return name;
}
