import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { range } from 'es-toolkit';
import { parse } from 'papaparse';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { RecordingUdpListener } from '@/dev/server/udp-listener';
import { DEFAULT_PARAMS } from '@/lib/tracking/params';
import { readParams, readTrace } from '@/scripts/replay/input';
import { parseOptions } from '@/scripts/replay/options';

const directory = mkdtempSync(join(tmpdir(), 'owlturn-replay-'));
afterAll(() => rmSync(directory, { recursive: true }));

function writeInput(text: string): string {
  const path = join(directory, randomUUID());
  writeFileSync(path, text);
  return path;
}

/** Writes a trace in which every axis moves steadily, x at 10 cm/s. Arrivals begin at 100 s. */
function writeTrace(durationS: number, ...extraRows: string[]): string {
  const rows = range(60 * durationS + 1).map((index) => {
    const timeS = index / 60;
    const values = [0.1, 0.02, -0.03, 0.1, -0.05, 0.02].map((rate) => rate * timeS);
    return [timeS, 100 + timeS, ...values, 1].join();
  });
  const header = 't_s,arrival_s,x_m,y_m,z_m,yaw_rad,pitch_rad,roll_rad,tracked';
  return writeInput([header, ...rows, ...extraRows].join('\n'));
}

function startReplay(args: string[]) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'scripts/replay/index.ts', ...args]);
  const result = Promise.all([readText(child.stderr), once(child, 'close')]).then(
    ([stderr, [exitCode]]) => ({ stderr, exitCode }),
  );
  return { stdout: child.stdout, result };
}

async function runReplay(...args: string[]) {
  const { stdout, result } = startReplay(args);
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true };
  const rows = parse<Record<string, number>>(await readText(stdout), options).data;
  return { rows, ...(await result) };
}

describe.concurrent('the replay command', () => {
  test('prints one row per tick on the arrival clock, and counts dropped rows', async () => {
    const tracePath = writeTrace(1, '2,102,NaN,0,0,0,0,0,1');
    const paramsPath = writeInput('{ "translationGain": 2, "gainMin": 0.5 }');
    const { rows, ...result } = await runReplay(tracePath, '--params', paramsPath, '--rate', '120');

    expect(result).toEqual({
      exitCode: 0,
      stderr: 'replay: dropped 1 of 62 rows with a non-finite value\n',
    });
    expect(Object.keys(rows[0]!).join()).toBe(
      't_s,x_cm,y_cm,z_cm,yaw_deg,pitch_deg,roll_deg,speed_deg_s,gain',
    );
    expect(rows.map((row) => row.t_s)).toEqual(
      range(121).map((index) => expect.closeTo(100 + index / 120, 5)),
    );
    expect(rows.at(-1)).toMatchObject({
      x_cm: expect.closeTo(20, 1),
      speed_deg_s: expect.closeTo(6.5, 1),
      gain: 0.5,
    });
  });

  test('with --send, a listener decodes the printed poses', async ({ onTestFinished }) => {
    const listener = new RecordingUdpListener();
    await listener.start();
    onTestFinished(() => listener.stop());

    const { rows } = await runReplay(
      writeTrace(0.5),
      '--send',
      `${listener.host}:${listener.port}`,
    );
    await vi.waitFor(() => expect(listener.packets).toHaveLength(121));
    expect(listener.packets.map(({ pose }) => Object.values(pose))).toEqual(
      rows.map((row) =>
        Object.values(row)
          .slice(1, 7)
          .map((value) => expect.closeTo(value, 5)),
      ),
    );
  });

  test('fails with one line and no output on invalid input', async () => {
    const paramsPath = writeInput('{\n"gainMax": four\n}');
    expect(await runReplay(writeTrace(1), '--params', paramsPath)).toEqual({
      rows: [],
      stderr: expect.stringMatching(/^replay: .*JSON.*\n$/),
      exitCode: 1,
    });
  });

  test('ends quietly when the reader closes the pipe', async () => {
    const { stdout, result } = startReplay([writeTrace(120)]);
    await once(stdout, 'data');
    stdout.destroy();
    expect(await result).toEqual({ stderr: '', exitCode: 0 });
  });
});

test.each([
  ['', 'usage:'],
  ['a.csv b.csv', 'usage:'],
  ['a.csv --rate 100', '--rate must be one of 60, 120, 240'],
  ['a.csv --send 127.0.0.1', '--send must be'],
  ['a.csv --send 127.0.0.1:70000', '--send must be'],
  ['a.csv --speed 2', '--speed'],
])('the arguments "%s" are refused with "%s"', (args, message) => {
  expect(() => parseOptions(args.split(' ').filter(Boolean))).toThrow(message);
});

test('a parameter file overrides single defaults, inside axisInvert too', () => {
  expect(readParams(writeInput('\uFEFF{ "axisInvert": { "roll": true } }'))).toEqual({
    ...DEFAULT_PARAMS,
    axisInvert: { ...DEFAULT_PARAMS.axisInvert, roll: true },
  });
});

test.each([
  ['{ "gainMax": 9 }', 'gainMax'],
  ['{ "gainMin": 1.5, "gainMax": 1 }', 'gainMax: must be at least gainMin'],
  ['{ "gainMaximum": 2 }', 'gainMaximum'],
  ['{ "axisInvert": { "tilt": true } }', 'tilt'],
  ['[]', 'expected a JSON object'],
])('the parameter file %s is refused with "%s"', (text, message) => {
  expect(() => readParams(writeInput(text))).toThrow(message);
});

test('a trace that spans more than six hours is refused', () => {
  expect(() => readTrace(writeTrace(1, '2,1e9,0,0,0,0,0,0,1'))).toThrow('at most 21600 s');
});
