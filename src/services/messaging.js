import { buildCallUrl, buildSmsUrl, buildWhatsAppUrl } from '@qistwar/core/messages/links.js';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

/** Android rejects a link that no app handles. A browser reports nothing either way. */
export const REPORTS_LINK_FAILURE = Platform.OS !== 'web';

// canOpenURL is no use here: it is always true on web, and false on Android 11 without <queries>.
function openLink(url) {
  return Linking.openURL(url).then(
    () => true,
    () => false,
  );
}

const SENDERS_BY_CHANNEL = {
  whatsapp: ({ mobile, text }) => openLink(buildWhatsAppUrl(mobile, text)),
  sms: ({ mobile, text }) => openLink(buildSmsUrl(mobile, text)),
  copy: ({ text }) => setStringAsync(text),
};

/** Passes `{ mobile, text }` to WhatsApp, the SMS app or the clipboard. Resolves to false on failure. */
export function deliverMessage(channel, message) {
  return SENDERS_BY_CHANNEL[channel](message);
}

/** Opens the dialler. Resolves to false on failure. */
export function startCall(phone) {
  return openLink(buildCallUrl(phone));
}
