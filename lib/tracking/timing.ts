/** The camera's interval at its full rate. A hot phone delivers fewer frames. */
export const FRAME_INTERVAL_S = 1 / 60;

/** The longest time for which any stage continues a motion beyond the last measured pose. */
export const MAX_PREDICTION_S = 0.05;

/** Samples further apart than this do not describe one continuous motion. */
export const MAX_SAMPLE_GAP_S = 0.12;

/** Time constant with which a stage follows a parameter whose change would move the view. */
export const PARAM_RAMP_S = 0.1;
