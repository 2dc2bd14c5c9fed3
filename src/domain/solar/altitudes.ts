/** The upper limb touches the horizon: 16′ of semidiameter and 34′ of refraction. */
export const HORIZON_ALTITUDE_DEG = -0.833;

export const BLUE_MIN_ALTITUDE_DEG = -6;
/** Also where blue hour ends. */
export const GOLDEN_MIN_ALTITUDE_DEG = -4;
export const GOLDEN_MAX_ALTITUDE_DEG = 6;
