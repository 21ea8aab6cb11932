import { expect, test } from 'vitest';

import { NEUTRAL_EYES } from '@/lib/tracking/types';

import { parseTrace } from './parse-trace';

const HEADER = 't_s,x_m,y_m,z_m,yaw_rad,pitch_rad,roll_rad,tracked';
const ROW = '1.5,0.1,0.2,0.3,0.4,0.5,0.6,1';
const CSV_TEXT = `${HEADER}\n${ROW}\n`;
const SAMPLE = {
  ...NEUTRAL_EYES,
  timeS: 1.5,
  positionM: [0.1, 0.2, 0.3],
  rotationRad: [0.4, 0.5, 0.6],
  tracked: true,
};

test.each([
  ['plain text', CSV_TEXT],
  ['a byte order mark', `\uFEFF${CSV_TEXT}`],
  ['mixed line ends', CSV_TEXT.replace('\n', '\r\n')],
  ['CRLF and blank lines', CSV_TEXT.replaceAll('\n', '\r\n\r\n')],
  ['quoted cells', CSV_TEXT.replaceAll(/[^,\n]+/g, '"$&"')],
  ['padded cells', CSV_TEXT.replaceAll(',', ' , ')],
  ['reordered columns', [HEADER, ROW].map((line) => line.split(',').reverse().join()).join('\n')],
  ['an unknown column', `${HEADER},note\n${ROW},first take`],
])('it reads %s', (_name, csvText) => {
  expect(parseTrace(csvText)).toEqual({
    rows: [{ sample: SAMPLE, arrivalS: 1.5 }],
    droppedRowCount: 0,
  });
});

test('it reads the optional columns', () => {
  expect(
    parseTrace(`${HEADER},arrival_s,eye_look_up_right,eye_blink_left\n${ROW},9,0.7,0.8`).rows,
  ).toEqual([{ sample: { ...SAMPLE, eyeLookUpRight: 0.7, eyeBlinkLeft: 0.8 }, arrivalS: 9 }]);
});

test('it drops and counts rows with a non-finite, blank or missing value', () => {
  const damagedRows = ['NaN', 'Infinity', '', 'left'].map((cell) => ROW.replace('0.4', cell));
  const { rows, droppedRowCount } = parseTrace([HEADER, ROW, ...damagedRows, '2,0.1'].join('\n'));
  expect(rows).toHaveLength(1);
  expect(droppedRowCount).toBe(5);
});

test.each([
  ['the header has no column yaw_rad', CSV_TEXT.replace('yaw_rad', 'yaw_deg')],
  ['the trace has no rows', HEADER],
  ['the first has no finite number in x_m', CSV_TEXT.replace('0.1', '0.1 m')],
  ['invalid CSV: Too many fields', `${CSV_TEXT}${ROW},7`],
])('it throws "%s"', (message, csvText) => {
  expect(() => parseTrace(csvText)).toThrow(message);
});
