import { z } from 'zod';

import type { StoredFormat } from '@/lib/storage/stored-format';
import { storedTimestampSchema } from '@/lib/storage/timestamp';

export const SEND_RATES_HZ = [60, 120, 240] as const;
export const DEFAULT_SEND_RATE_HZ = 240;
export const DEFAULT_PORT = 4242;
export const MAX_PORT = 65535;

export const sendRateSchema = z.literal(SEND_RATES_HZ);
export const portSchema = z.int().min(1).max(MAX_PORT);

const targetSchema = z.object({
  host: z.ipv4(),
  port: portSchema.catch(DEFAULT_PORT),
  sendRateHz: sendRateSchema.catch(DEFAULT_SEND_RATE_HZ),
  updatedAt: storedTimestampSchema,
});

export type ConnectionTarget = z.output<typeof targetSchema>;
export type TargetSettings = Omit<ConnectionTarget, 'updatedAt'>;

export const TARGET_FORMAT: StoredFormat<ConnectionTarget | null> = {
  key: 'owlturn.target',
  schema: targetSchema.nullable(),
  createDefault: () => null,
};
