import { formatDateTime } from '@qistwar/core/days.js';
import { buildInviteMessage } from '@qistwar/core/inviteMessage.js';
import { ROLE_LABELS } from '@qistwar/core/labels.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { confirmRemoval } from '../../components/confirmRemoval.js';
import { Notice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { Text } from '../../components/Text.js';
import { View } from '../../components/View';
import { PORTAL_URL } from '../../config/serverUrl';
import { deliverMessage } from '../../services/messaging.js';
import { useSessionStore } from '../../stores/sessionStore.js';

const NO_SMS_NOTICE = {
  tone: 'warning',
  message: 'This device has no SMS app. Copy the invite instead.',
};
const COPIED_NOTICE = {
  tone: 'success',
  message: 'Copied. Paste it into WhatsApp or any message.',
};
const NOT_COPIED_NOTICE = { tone: 'warning', message: 'The invite could not be copied.' };

function buildEmailNotice({ email, emailStatus }) {
  const noticeByStatus = {
    sent: { tone: 'success', message: `Sent to ${email}.` },
    pending: {
      tone: 'warning',
      message: `The email to ${email} is delayed. Send the code by SMS too.`,
    },
    failed: {
      tone: 'warning',
      message: `The email to ${email} could not be sent. Send the code by SMS or copy it.`,
    },
  };
  return noticeByStatus[emailStatus];
}

/** An open invite's code, with the ways to pass it on. */
export function InviteSheet({ invite, onClose }) {
  const businessName = useSessionStore((session) => session.business?.name);
  const [notice, setNotice] = useState(buildEmailNotice(invite));
  const message = {
    mobile: '',
    text: buildInviteMessage({ invite, businessName, portalUrl: PORTAL_URL }),
  };

  async function sendBySms() {
    if (!(await deliverMessage('sms', message))) setNotice(NO_SMS_NOTICE);
  }

  async function copyInvite() {
    setNotice((await deliverMessage('copy', message)) ? COPIED_NOTICE : NOT_COPIED_NOTICE);
  }

  function withdrawInvite() {
    onClose();
    confirmRemoval({
      path: `/invites/${invite.id}`,
      title: 'Withdraw this invite?',
      message: `The code ${invite.code} will stop working.`,
      confirmLabel: 'Withdraw',
      icon: 'close-circle-outline',
      successMessage: 'Invite withdrawn',
    });
  }

  return (
    <Sheet isOpen title={`Invite: ${ROLE_LABELS[invite.role]}`} onClose={onClose}>
      <View className="items-center gap-1 rounded-xl bg-primary-tint p-5">
        <Text variant="display" tone="primary" selectable className="text-center tracking-[3px]">
          {invite.code}
        </Text>
        <Text variant="caption" tone="neutral" className="text-center">
          Works once, until {formatDateTime(invite.expiresAt)}
        </Text>
      </View>
      {notice && <Notice {...notice} />}
      <Text variant="caption">
        They create an account, choose “Join with code” and enter this code.
      </Text>
      <View className="flex-row gap-2">
        <Button icon="chatbubble-outline" title="Send SMS" onPress={sendBySms} className="flex-1" />
        <Button
          variant="secondary"
          icon="copy-outline"
          title="Copy"
          onPress={copyInvite}
          className="flex-1"
        />
      </View>
      <Button variant="dangerTint" title="Withdraw invite" onPress={withdrawInvite} />
    </Sheet>
  );
}
