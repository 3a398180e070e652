import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../styles/theme.js';
import { isolatePhrases } from './bidiText.js';
import { Icon } from './Icon.js';
import { TONE_ICONS } from './Notice.js';
import { hideToast, registerToastHost, useToastStore } from './showToast.js';
import { SlideIn } from './SlideIn.js';
import { Text } from './Text.js';
import { View } from './View';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
const BOTTOM_BAR_CLEARANCE = 92;

/**
 * Renders the toast that `showToast` requests, above the tab bar or a screen's footer.
 * A Modal covers the app, so each Overlay has its own host and only the topmost one renders.
 */
export function ToastHost() {
  const hostId = useId();
  const toast = useToastStore((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const insets = useSafeAreaInsets();

  useEffect(() => registerToastHost(hostId), [hostId]);
  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.tone === 'success' ? SUCCESS_DURATION_MS : ERROR_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View
      aria-live="polite"
      className="absolute inset-x-5 items-center"
      style={{ bottom: insets.bottom + BOTTOM_BAR_CLEARANCE, pointerEvents: 'none' }}
    >
      {toast && (
        <SlideIn key={toast.id} offsetY={16} style={{ maxWidth: '100%' }}>
          <View className="max-w-form flex-row items-center gap-2.5 rounded-xl bg-bar px-4 py-3">
            <Icon name={TONE_ICONS[toast.tone]} color={colors[toast.tone]?.mark ?? colors.white} />
            <Text variant="label" className="shrink text-white">
              {isolatePhrases(toast.message)}
            </Text>
          </View>
        </SlideIn>
      )}
    </View>
  );
}
