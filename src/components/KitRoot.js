import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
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
      {/* Measured inside, so that the bottom inset is zero while the keyboard covers it. */}
      <SafeAreaProvider>
        {children}
        <ConfirmationHost />
        <ToastHost />
      </SafeAreaProvider>
    </KeyboardAvoidingView>
  );
}
