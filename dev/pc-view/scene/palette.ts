import { COLORS } from '@/constants/theme';

/** The scene's materials. Symbols and instruments use the app's own colors. */
export const PALETTE = {
  ...COLORS,
  shadow: '#050A17',
  hull: '#2C3F6B',
  hullLit: '#46598C',
  hullShaded: '#1D2C52',
  rimLight: '#F7B98A66',
  sun: '#FFF3D6',
  sunGlow: '#FFC98F',
  panel: '#15234A',
  display: '#04161F',
  displayLine: `${COLORS.accent}66`,
  attitudeSky: '#2F6DB5',
  attitudeGround: '#5A4038',
  glass: `${COLORS.accent}1F`,
  sightGlass: '#123F7A8C',
  reticle: '#9BFFEA',
  labelBackground: `${COLORS.screen}B3`,
} as const;
