import { Linking } from 'react-native';
import { PORTAL_URL } from '../../config/serverUrl';
import { showErrorToast } from '../showToast.js';

export function openPrivacyPolicy() {
  return Linking.openURL(`${PORTAL_URL}/privacy`).catch(showErrorToast);
}
