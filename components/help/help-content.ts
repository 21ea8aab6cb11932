import type { InfoRowProps } from '@/components/ui/info-row';
import { DEFAULT_PORT } from '@/lib/connection/target';

/** Enough by itself to get a player tracking, since the support page may be out of reach. */
export const SETUP_STEPS: InfoRowProps[] = [
  {
    title: 'Install opentrack on your PC',
    detail: 'The free Windows installer is at github.com/opentrack/opentrack',
  },
  {
    title: 'Choose its input and output',
    detail: 'Set Input to “UDP over network”, and Output to “freetrack 2.0 Enhanced”.',
  },
  {
    title: 'Leave the filtering to Owlturn',
    detail:
      'Set Filter to the blank entry. In Options, under Shortcuts, clear “Center at startup”.',
  },
  { title: 'Press Start in opentrack', detail: 'If Windows asks, allow it through the firewall.' },
  {
    title: 'Link the phone',
    detail: `Join your PC’s network. Run ipconfig on the PC, then save its IPv4 address and port ${DEFAULT_PORT} under Connection.`,
  },
  {
    title: 'Prop the phone and press Start',
    detail:
      'Stand it by your monitor, facing you, an arm’s length away. Allow the camera and the local network.',
  },
  {
    title: 'Launch your game last',
    detail: 'Turn on TrackIR or FreeTrack in its settings, if it has that option.',
  },
].map((step, index) => ({ ...step, symbol: index + 1 }));

export const NO_MOVEMENT_CAUSES: InfoRowProps[] = (
  [
    {
      symbol: 'play',
      title: 'opentrack isn’t started',
      detail: 'Set its Input to “UDP over network”, then press its Start button.',
    },
    {
      symbol: 'shield-alert',
      title: 'The firewall blocks it',
      detail: 'In Windows Security, choose “Allow an app through firewall” and tick opentrack.',
    },
    {
      symbol: 'ip-network',
      title: 'The address or port is wrong',
      detail:
        'A PC’s address can change. Run ipconfig again, and compare the port in opentrack’s Input settings.',
    },
    {
      symbol: 'router-wireless',
      title: 'They’re on different networks',
      detail: 'Guest Wi-Fi and VPNs keep devices apart. Use the same router for both.',
    },
  ] as const
).map((cause) => ({ ...cause, tone: 'warning' }));

export const PLAYING_TIPS: InfoRowProps[] = [
  {
    symbol: 'crosshairs-gps',
    title: 'Recenter on the phone',
    detail:
      'Double tap the Tracking screen, or hold Recenter for a countdown. Leave opentrack’s Center key alone.',
  },
  {
    symbol: 'rotate-3d-variant',
    title: 'Turn quickly to look behind',
    detail: 'Slow movements stay precise for aiming. A quick turn carries the view much further.',
  },
  {
    symbol: 'weather-night',
    title: 'Dim for long flights',
    detail: 'The moon button blacks out the screen. Tracking carries on behind it.',
  },
];
