import { z } from 'zod';

import type { NetworkState } from '@/lib/services';

import { findHostError, normalizeInput, splitAddress } from './address-input';
import { MAX_PORT, portSchema, sendRateSchema } from './target';

/** Turns the Connection form's text into TargetSettings. */
export function createTargetFormSchema(network: NetworkState) {
  return z.object({
    host: z.string().transform((text, context) => {
      const { host } = splitAddress(text);
      const message = findHostError(host, network);
      if (message !== null) context.addIssue(message);
      return host;
    }),
    port: z
      .string()
      .overwrite(normalizeInput)
      .regex(/^\d+$/, `The port must be a whole number from 1 to ${MAX_PORT}.`)
      .transform(Number)
      .refine(
        (port) => portSchema.safeParse(port).success,
        `That port is out of range. Use 1 to ${MAX_PORT}.`,
      ),
    sendRateHz: sendRateSchema,
  });
}
