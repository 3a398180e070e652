import * as Haptics from 'expo-haptics';

/** Unlike impactAsync, which runs the motor for 50 ms, this obeys the touch feedback setting. */
export function playTapHaptic() {
  Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
