import { useLinkTo } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { getMessagePath } from '../../services/push.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { IconButton } from '../IconButton.js';
import { Text } from '../Text.js';
import { View } from '../View';

/** Shows the latest push message above the screens, until it is opened or dismissed. */
export function PushNotice() {
  const { push } = useServices();
  const linkTo = useLinkTo();
  const [message, setMessage] = useState(null);

  useEffect(() => push?.onMessage(setMessage), [push]);

  if (!message) return null;
  const path = getMessagePath(message);

  function openScreen() {
    setMessage(null);
    linkTo(path);
  }

  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 border-b border-line bg-primary-tint py-2 pl-5 pr-2"
    >
      <Icon name="notifications" tone="primary" />
      <View className="flex-1 pl-1">
        <Text variant="label" numberOfLines={2} className="font-semibold">
          {message.title}
        </Text>
        {message.body ? (
          <Text variant="small" tone="neutral" numberOfLines={2}>
            {message.body}
          </Text>
        ) : null}
      </View>
      {path && <Button size="small" title="Open" onPress={openScreen} />}
      <IconButton icon="close" label="Dismiss" onPress={() => setMessage(null)} />
    </View>
  );
}
