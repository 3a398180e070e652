// The portal has no haptics: browsers log an error for a vibration that precedes a user gesture.
export function playSuccessHaptic() {}
