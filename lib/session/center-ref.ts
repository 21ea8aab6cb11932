import { z } from 'zod';

import type { StoredFormat } from '@/lib/storage/stored-format';
import { storedTimestampSchema } from '@/lib/storage/timestamp';
import type { Center } from '@/lib/tracking/types';

export interface CenterRef extends Center {
  /** ISO 8601. */
  setAt: string;
}

const vector3Schema = z.tuple([z.number(), z.number(), z.number()]);

export const CENTER_FORMAT: StoredFormat<CenterRef | null> = {
  key: 'owlturn.center',
  schema: z
    .object({
      positionM: vector3Schema,
      rotationRad: vector3Schema,
      eyeLookBaseline: z.tuple([z.number(), z.number(), z.number(), z.number()]),
      setAt: storedTimestampSchema,
    })
    .nullable(),
  createDefault: () => null,
};
