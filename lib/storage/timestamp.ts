import { z } from 'zod';

export function createTimestamp(): string {
  return new Date().toISOString();
}

/** An invalid timestamp is replaced, since it is no reason to discard the record that holds it. */
export const storedTimestampSchema = z.iso.datetime().catch(createTimestamp);
