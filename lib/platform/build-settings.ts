import { z } from 'zod';

/** The `extra` field of app.config.ts. An invalid value fails the build. */
export const buildSettingsSchema = z.object({
  proProductId: z.string().regex(/^[\w.-]+$/),
  // The in-app browser opens no other scheme.
  supportUrl: z.url({ protocol: /^https?$/ }).optional(),
});
