import { useState } from 'react';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { showToast } from '../showToast.js';
import { View } from '../View';
import { sendMessage } from './sendMessage.js';

const FAILURE_MESSAGES = {
  sms: 'This device has no SMS app. Copy the message instead.',
  copy: 'The message could not be copied. Allow access to the clipboard and try again.',
};

/** SMS and Copy, for a message that WhatsApp did not take. */
export function FallbackButtons({ message, onSent, children }) {
  const [failedChannel, setFailedChannel] = useState(null);

  async function sendThrough(channel) {
    const isSent = await sendMessage(channel, message);
    setFailedChannel(isSent ? null : channel);
    if (!isSent) return;
    if (channel === 'copy') showToast('Message copied');
    onSent();
  }

  const buttonProps = { variant: 'secondary', size: 'small', className: 'flex-1' };
  return (
    <>
      {failedChannel && <Notice tone="danger" message={FAILURE_MESSAGES[failedChannel]} />}
      <View className="flex-row gap-2">
        <Button
          {...buttonProps}
          title="SMS"
          icon="chatbubble-outline"
          onPress={() => sendThrough('sms')}
        />
        <Button
          {...buttonProps}
          title="Copy"
          icon="copy-outline"
          onPress={() => sendThrough('copy')}
        />
        {children}
      </View>
    </>
  );
}
