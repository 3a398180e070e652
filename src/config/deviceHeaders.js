import { Platform } from 'react-native';

const { Brand = '', Model = '' } = Platform.constants;

/** Names the phone in the user's list of signed-in devices. A header value must be ASCII. */
export const DEVICE_HEADERS = {
  'X-Device-Name': `${Brand} ${Model}`.replace(/[^ -~]/g, '').trim(),
};
