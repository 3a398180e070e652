import { Pressable } from 'react-native';
import { twMerge } from 'tailwind-merge';
import { playTapHaptic } from '../services/haptics.js';

/** A Pressable with the app's tap haptic, pressed state and keyboard activation. */
export function Touchable({ onPress, role = 'button', className, ...pressableProps }) {
  function handlePress() {
    playTapHaptic();
    onPress();
  }

  // react-native-web activates only buttons with Space; radios, tabs and checkboxes need it too.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button') return;
    event.preventDefault();
    handlePress();
  }

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      onKeyDown={handleKeyDown}
      className={twMerge('active:opacity-70', className)}
      {...pressableProps}
    />
  );
}
