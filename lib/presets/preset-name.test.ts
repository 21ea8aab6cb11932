import { expect, test } from 'vitest';

import { createUniqueName, presetNameSchema } from './preset-name';

test.each([
  'A',
  'x'.repeat(32),
  '戦闘機',
  'سباق',
  '👨‍👩‍👧‍👦'.repeat(32),
  'e\u0301'.repeat(32),
  '<b>"1" & 2</b>',
])('keeps the name %j, trimmed', (name) => {
  expect(presetNameSchema.parse(` ${name}\u3000`)).toBe(name);
});

test.each([
  ['no characters', '', 'Give the preset a name.'],
  ['only invisible characters', ' \u200b ', 'Give the preset a name.'],
  ['33 letters', 'x'.repeat(33), 'Keep the name to 32 characters or fewer.'],
  ['33 emoji', '🛩️'.repeat(33), 'Keep the name to 32 characters or fewer.'],
  [
    'a million combining marks',
    `x${'\u0301'.repeat(1e6)}`,
    'Keep the name to 32 characters or fewer.',
  ],
])('refuses a name of %s', (_description, name, message) => {
  expect(presetNameSchema.safeParse(name).error?.issues).toMatchObject([{ message }]);
});

test('numbers a taken name, truncating whole graphemes to make room', () => {
  expect(createUniqueName('Racing', ['Space'])).toBe('Racing');
  expect(createUniqueName('Racing', ['Racing', 'Racing 2'])).toBe('Racing 3');
  expect(createUniqueName('🏎️'.repeat(32), ['🏎️'.repeat(32)])).toBe(`${'🏎️'.repeat(30)} 2`);
});
