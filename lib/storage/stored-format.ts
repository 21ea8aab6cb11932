import { attempt, isEqual } from 'es-toolkit';
import { jsonrepair } from 'jsonrepair';
import { z } from 'zod';

const FORMAT_VERSION = 1;

/** How one value is stored. docs/storage.md lists them all. */
export interface StoredFormat<Value> {
  key: string;
  /** Repairs what it can, and fails only when nothing is usable. */
  schema: z.ZodType<Value>;
  createDefault: () => Value;
  /**
   * Combines a value that could not be read at launch with the one that has been in use since.
   * Without it, the value in use replaces the stored one.
   */
  merge?: (storedValue: Value, currentValue: Value) => Value;
}

export interface ParsedText<Value> {
  /** Undefined when nothing is usable. */
  value: Value | undefined;
  /** False when writing `value` back would lose some part of the text. */
  isIntact: boolean;
}

function createEnvelope(data: unknown) {
  return { version: FORMAT_VERSION, data };
}

export function serializeValue(value: unknown): string {
  return JSON.stringify(createEnvelope(value));
}

export function parseStoredText<Value>(text: string, schema: z.ZodType<Value>): ParsedText<Value> {
  const [, json] = attempt((): unknown => JSON.parse(text));
  const [, repairedJson] = attempt((): unknown => json ?? JSON.parse(jsonrepair(text)));
  const value = z.object({ data: schema }).safeParse(repairedJson).data?.data;
  return { value, isIntact: isEqual(json, createEnvelope(value)) };
}
