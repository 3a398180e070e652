import { KeyboardAvoidingView, View } from 'react-native';
import { ConfirmationHost } from './ConfirmationHost.js';
import { ToastHost } from './ToastHost.js';

const FILL_STYLE = { flex: 1 };

/**
 * Hosts confirmations and toasts, and shrinks the app above the keyboard, which edge-to-edge Android
 * does not do itself. It must fill the window: the keyboard overlap is computed from its frame.
 */
export function KitRoot({ children }) {
  return (
    <KeyboardAvoidingView behavior="padding" style={FILL_STYLE}>
      <View className="flex-1">
        {children}
        <ConfirmationHost />
        <ToastHost />
      </View>
    </KeyboardAvoidingView>
  );
}
