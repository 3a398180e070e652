import { useState } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { IsPresentedContext } from './IsPresentedContext.js';
import { SlideIn } from './SlideIn.js';
import { ToastHost } from './ToastHost.js';
import { View } from './View';

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { zIndex: 1, flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
});

/**
 * The modal layer under Dialog and Sheet. Escape and Android's Back call `onClose`. A Modal is a
 * separate Android window, so it measures its own safe area and avoids the keyboard itself.
 */
export function Overlay({ label, onClose, onBackdropPress, className, children }) {
  const [isPresented, setIsPresented] = useState(false);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={() => setIsPresented(true)}
      onRequestClose={() => onClose()}
    >
      <View className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaProvider>
            <SafeAreaView edges={['top']} style={styles.fill}>
              <View className={twMerge('relative z-0 flex-1', className)}>
                <SlideIn offsetY={16} style={styles.panel}>
                  <IsPresentedContext value={isPresented}>{children}</IsPresentedContext>
                </SlideIn>
                {onBackdropPress && (
                  <Pressable
                    aria-hidden
                    tabIndex={-1}
                    onPress={() => onBackdropPress()}
                    className="absolute inset-0"
                  />
                )}
              </View>
              <ToastHost />
            </SafeAreaView>
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}
