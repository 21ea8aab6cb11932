import { DEFAULT_PARAMS, tuningParamsSchema } from '@/lib/tracking/params';
import recommendedPresets from '@/support/recommended-presets.json';

/** Starting points by kind of game. The support page shows the same file. */
export const RECOMMENDED_PRESETS = recommendedPresets.map((preset) => ({
  ...preset,
  params: tuningParamsSchema.parse({ ...DEFAULT_PARAMS, ...preset.params }),
}));
