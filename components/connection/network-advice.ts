/** A denied permission, lost Wi-Fi and a wrong address all look like the same send failure. */
export const SEND_FAILURE_ADVICE =
  'Check Wi-Fi and the PC’s address, and turn on Local Network for Owlturn in Settings.';

export const PERMISSION_PROMPT_ADVICE =
  'If iOS asks to find devices on your local network, choose Allow.';
