import { readFileSync } from 'node:fs';

import { isPlainObject, toMerged } from 'es-toolkit';

import { parseTrace, type Trace } from '@/dev/motion/parse-trace';
import { DEFAULT_PARAMS, tuningParamsSchema, type TuningParams } from '@/lib/tracking/params';

/** Six hours. One wrong timestamp would otherwise produce output without end. */
const MAX_SPAN_S = 21_600;

/** Prefixes any error with `path`. `TextDecoder` removes a byte order mark. */
function parseFile<Result>(path: string, parseText: (text: string) => Result): Result {
  try {
    return parseText(new TextDecoder().decode(readFileSync(path)));
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`, { cause: error });
  }
}

export function readTrace(path: string): Trace {
  return parseFile(path, (text) => {
    const trace = parseTrace(text);
    const startS = trace.rows.reduce((minS, { arrivalS }) => Math.min(minS, arrivalS), Infinity);
    const endS = trace.rows.reduce((maxS, { arrivalS }) => Math.max(maxS, arrivalS), -Infinity);
    if (endS - startS > MAX_SPAN_S) {
      throw new Error(
        `arrival_s or t_s runs from ${startS} to ${endS}; a trace may span at most ${MAX_SPAN_S} s`,
      );
    }
    return trace;
  });
}

/** Returns the defaults, overridden by the fields of the JSON file at `path`. */
export function readParams(path: string): TuningParams {
  return parseFile(path, (text) => {
    const overrides: unknown = JSON.parse(text);
    if (!isPlainObject(overrides)) throw new Error('expected a JSON object of parameters');
    const result = tuningParamsSchema.safeParse(toMerged(DEFAULT_PARAMS, overrides));
    if (result.success) return result.data;
    const messages = result.error.issues.map((issue) =>
      issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message,
    );
    throw new Error(messages.join('; '));
  });
}
