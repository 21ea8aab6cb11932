import { z } from 'zod';

import type { StoredFormat } from '@/lib/storage/stored-format';

const entitlementSchema = z.object({
  pro: z.boolean(),
  transactionId: z.string().nullable().catch(null),
  purchasedAt: z.iso.datetime().nullable().catch(null),
});

/** The app's copy of the App Store's record, so that Pro works offline. */
export type Entitlement = z.output<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { pro: false, transactionId: null, purchasedAt: null };

export const ENTITLEMENT_FORMAT: StoredFormat<Entitlement> = {
  key: 'owlturn.entitlement',
  schema: entitlementSchema,
  createDefault: () => FREE_ENTITLEMENT,
};
