import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { playTapHaptic } from '../services/haptics';

/** A Pressable with the app's tap haptic and pressed state. */
export function Touchable({ onPress, role = 'button', className, ...pressableProps }) {
  function handlePress() {
    playTapHaptic();
    onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      className={twMerge('active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
