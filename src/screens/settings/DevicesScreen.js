import { formatDateTime } from '@qistwar/core/days.js';
import sortBy from 'lodash/sortBy.js';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { confirmRemoval } from '../../components/confirmRemoval.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { usePagedQuery } from '../../hooks/usePagedQuery.js';

function confirmRemoteSignOut(path, title) {
  return confirmRemoval({
    path,
    title,
    message:
      'Your password will be needed to sign in there again. Changes not sent yet stay there until then.',
    confirmLabel: 'Yes, sign out',
    icon: 'log-out-outline',
    successMessage: 'Signed out',
  });
}

function DeviceCard({ device }) {
  const { id, deviceName, isBrowser, isCurrent, createdAt, lastUsedAt } = device;
  const footer = (
    <>
      <Text variant="small" className="flex-1">
        Last used {formatDateTime(lastUsedAt)}
      </Text>
      <Button
        variant="dangerTint"
        size="small"
        title="Sign out"
        aria-label={`Sign out ${deviceName}`}
        onPress={() => confirmRemoteSignOut(`/me/devices/${id}`, `Sign out ${deviceName}?`)}
      />
    </>
  );
  return (
    <Card
      bodyClassName="py-1"
      footer={isCurrent ? <Badge tone="success" label="This device" /> : footer}
    >
      <ListRow
        icon={isBrowser ? 'desktop-outline' : 'phone-portrait-outline'}
        title={deviceName}
        subtitle={`Signed in ${formatDateTime(createdAt)}`}
      />
    </Card>
  );
}

export function DevicesScreen() {
  const query = usePagedQuery('/me/devices');
  const devices = sortBy(query.items, (device) => !device.isCurrent);
  const footer = devices.length > 1 && (
    <Button
      variant="dangerTint"
      title="Sign out all other devices"
      onPress={() => confirmRemoteSignOut('/me/devices', 'Sign out all other devices?')}
    />
  );

  return (
    <Screen title="Signed-in devices" width="form" scroll={false} footer={footer}>
      <PagedList
        query={{ ...query, items: devices }}
        width="form"
        header={
          <Notice message="Lost a phone, or see a device that is not yours? Sign it out here." />
        }
        renderItem={(device) => <DeviceCard device={device} />}
      />
    </Screen>
  );
}
